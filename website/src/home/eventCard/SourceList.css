.sources {
  display: grid;
  gap: 8px;
}

.sources__report {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 8px 14px 8px 12px;
  font-weight: 500;

  span {
    display: block;
  }

  svg {
    color: var(--color-action);
  }
}
