.sources {
  display: grid;
  gap: 8px;

  a {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: var(--size-touch-target);
  }
}

.sources__report {
  padding: 10px 14px 10px 12px;
  font-weight: 500;

  span {
    display: block;
  }

  svg {
    color: var(--color-action);
  }
}

.sources__attribution {
  font-size: 0.8125rem;
}
