.details-pane {
  position: relative;
  outline: none;
}

.details-pane__back {
  display: flex;
  flex: none;
  align-items: center;
  align-self: start;
  gap: 6px;
  min-height: var(--size-touch-target);
  margin: 6px 8px 0;
  padding-inline: 8px;
  border-radius: var(--radius-card);
  outline-offset: -2px;
  font-size: 0.875rem;
  font-weight: 600;
}
