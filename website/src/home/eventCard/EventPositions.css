.positions {
  display: grid;
  gap: 8px;
  padding: 10px 12px;
}

.position {
  display: grid;
  grid-template-columns: 20px minmax(0, 1fr);
  column-gap: 12px;
}

.position__glyph {
  display: flex;
  flex-direction: column;
  grid-row: span 2;
  align-items: center;
  gap: 6px;
  padding-top: 3px;
  color: var(--color-icon-inactive);

  /* Joins each stage to the next. */
  ol > :not(:last-child) > &::after {
    flex: 1;
    width: 2px;
    margin-bottom: -6px;
    background: var(--color-track);
    content: '';
  }
}

.position__heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 8px;
  min-height: 26px;
}

.position__estimate {
  padding: 3px 10px;
  border-radius: var(--radius-chip);
  background: var(--tint-launch);
  color: var(--marker-launch);
}
