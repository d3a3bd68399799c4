.status-message {
  display: grid;
  justify-items: center;
  gap: 6px;
  max-width: 22.5rem;
  margin: auto;
  padding: 28px 20px 32px;
  text-align: center;

  p {
    color: var(--color-text-secondary);
  }

  .button {
    margin-top: 12px;
  }
}

.status-icon {
  margin: 12px 12px 24px;
  padding: 20px;
  border-radius: var(--radius-pill);
  outline: 1px dashed var(--color-track);
  outline-offset: 11px;
  background: var(--color-group);
  color: var(--color-text-secondary);
}
