.flight-figure {
  overflow: hidden;

  > svg {
    background: var(--map-ocean);
  }

  figcaption {
    display: grid;
    padding: 10px 16px 12px;
  }
}
