.positions {
  display: grid;
  gap: 8px;
  padding: 10px 12px;
}

.position {
  display: grid;
  grid-template:
    'glyph label estimate' minmax(26px, auto)
    'glyph value value' auto / 32px minmax(0, 1fr) auto;
  place-items: center start;

  @container (width < 19.5rem) {
    grid-template-areas: 'glyph label label' 'glyph value value' 'glyph estimate estimate';
    row-gap: 2px;
  }
}

.position__glyph {
  display: flex;
  flex-direction: column;
  grid-area: glyph;
  align-self: stretch;
  align-items: center;
  gap: 6px;
  width: 20px;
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

.position__label {
  grid-area: label;
}

.position__value {
  grid-area: value;
}

.position__estimate {
  grid-area: estimate;
  padding: 3px 10px;
  border-radius: var(--radius-chip);
  background: var(--tint-launch);
  color: var(--marker-launch);
}
