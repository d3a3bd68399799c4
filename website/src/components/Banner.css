.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-inline: 20px;
  background: var(--color-banner-fill);
  color: var(--color-banner-text);
  font-size: 0.8125rem;
  font-weight: 500;

  span {
    flex: 1;
    padding-block: 6px;
  }

  button {
    min-height: var(--size-touch-target);
    font-weight: 600;
  }
}
