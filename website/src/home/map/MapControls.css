.map-controls {
  display: flex;
  flex-direction: column;
  justify-self: center;
  gap: 8px;
  z-index: 1;
  width: min(100%, 40rem);
  padding: 8px 10px 10px;
  pointer-events: none;

  .glass {
    pointer-events: auto;
  }
}

.map-controls__row {
  display: flex;
  justify-content: end;
  gap: 6px;

  /* The height of the replay bar, so that the globe does not move when the bar appears. */
  min-height: 54px;
}

.view-toggle {
  display: flex;
  align-items: center;
  padding: 5px;
  color: var(--color-icon-inactive);

  [aria-pressed='true'] {
    background: var(--color-track);
    color: var(--color-text);
  }
}

.map-notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-inline: 16px;
  border-radius: var(--radius-chip);

  svg {
    color: var(--color-banner-text);
  }

  span {
    flex: 1;
    padding-block: 14px;
  }

  button {
    align-self: stretch;
    font-weight: 600;
  }
}

@media (width >= 40em) {
  .map-controls {
    padding: 8px 16px 16px;
  }

  .map-notice {
    display: none;
  }
}
