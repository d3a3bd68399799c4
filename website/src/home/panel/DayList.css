.day-list__header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 12px;
  padding: 14px 20px;
  border-bottom: 1px solid var(--color-separator);

  .tag {
    background: var(--tint-accent);
    color: var(--color-accent);
  }
}
