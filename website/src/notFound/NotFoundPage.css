.not-found {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  height: 100%;
  padding-block: 32px;
  text-align: center;

  p {
    margin-bottom: 12px;
    color: var(--color-text-secondary);
  }
}
