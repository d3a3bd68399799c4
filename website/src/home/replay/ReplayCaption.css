.replay-caption {
  --size-badge: 38px;

  display: flex;
  align-items: center;
  padding-right: 4px;
  border-radius: var(--radius-chip);
  animation: slide-in 180ms ease-out;

  .icon-button {
    color: var(--color-text-secondary);
  }
}

.replay-caption__event {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;

  /* Fits a title of two lines, so that the globe does not move from event to event. */
  height: 4.375rem;
  padding-left: 14px;
  border-radius: inherit;
  line-height: 1.3;
}

.replay-caption__title {
  display: -webkit-box;
  overflow: hidden;
  font-size: 0.875rem;
  font-weight: 600;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
