.rail-month {
  position: absolute;
  top: 0.375rem;
  font-size: 0.75rem;
  line-height: 1.125rem;
  white-space: nowrap;

  & + &::before {
    position: absolute;
    inset: 3px auto 4px -1px;
    border-left: 1px solid var(--color-track);
    content: '';
  }
}

/* Stays at the left edge for as long as any day of its month is in view. */
.rail-month__name {
  position: sticky;
  left: 6px;
  display: block;
  width: fit-content;
  padding: 0 10px 0.125rem;
  color: var(--color-action);
  font-weight: 700;
}

.rail-month__days {
  display: flex;
}

.rail-day {
  display: grid;
  flex: 1;
  justify-items: center;
  gap: 0.0625rem;
  padding-block: 0.25rem 0.4375rem;
  border-radius: var(--radius-card);
  color: var(--color-text-secondary);
  font-weight: 500;
  cursor: pointer;

  &:active,
  &[aria-selected='true'] {
    background-color: var(--color-control);
    outline: 1px solid var(--color-glass-outline);
    outline-offset: -1px;
  }
}

.rail-day__number {
  font-size: 1rem;
  font-weight: 400;
  line-height: 1.3125rem;

  [data-has-events='true'] > & {
    color: var(--color-text);
    font-weight: 700;
  }
}

.rail-day__count {
  min-width: 28px;
  padding-inline: 6px;
  border-radius: var(--radius-badge);
  font-weight: 700;
  text-align: center;

  /* The count is not known yet. */
  &:empty {
    height: 1.125rem;
    background: var(--color-group);
  }

  [data-has-events='true'] > & {
    background: var(--tint-accent);
    color: var(--color-accent);
  }

  [data-has-events='true'][aria-selected='true'] > & {
    background: var(--color-accent);
    color: var(--color-text-on-fill);
  }
}
