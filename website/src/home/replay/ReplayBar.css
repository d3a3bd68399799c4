.replay-bar {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
  padding: 5px 18px 5px 5px;

  > button {
    background-color: var(--color-text);
    color: var(--color-text-on-fill);
  }
}

.replay-bar__labels {
  display: flex;
  justify-content: space-between;
  gap: 6px;
  font-variant-numeric: tabular-nums;

  strong {
    color: var(--color-text);
  }

  @media (width < 22.5em) {
    font-size: 0.75rem;
  }
}

.replay-bar__button-skeleton {
  width: var(--size-touch-target);
  height: var(--size-touch-target);
  border-radius: var(--radius-pill);
}

.replay-bar__track-skeleton {
  flex: 1;
  height: 8px;
}
