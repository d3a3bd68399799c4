.copy-link {
  position: absolute;
  top: 6px;
  right: 8px;
  padding-inline: 12px;
  outline-offset: -2px;
  background-color: var(--color-screen);
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
}
