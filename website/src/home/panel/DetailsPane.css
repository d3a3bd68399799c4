.details-pane__header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 4px 6px 4px 8px;
  border-bottom: 1px solid var(--color-separator);
  background: var(--color-screen);
}

.details-pane__back {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: var(--size-touch-target);
  margin-right: auto;
  padding-inline: 8px 4px;
  border-radius: var(--radius-card);
  outline-offset: -2px;
  font-size: 0.875rem;
  font-weight: 600;
}
