.footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding-inline: 20px;
  border-top: 1px solid var(--color-separator);
  color: var(--color-text-secondary);
  font-size: 0.75rem;

  span {
    display: inline-block;
  }

  a {
    flex: none;
    line-height: var(--size-touch-target);
  }
}
