.globe-view {
  position: absolute;
  inset: 0;
  z-index: -1;
  overflow: hidden;
  transition: opacity 400ms;

  &[aria-busy='true'] {
    opacity: 0;
  }
}

.globe-viewport {
  display: grid;
  place-items: center;
  container-type: size;
  pointer-events: none;

  .skeleton {
    width: 86cqmin;
    aspect-ratio: 1;
    border-radius: 50%;
    background: var(--map-ocean);
    box-shadow:
      0 0 36px -12px var(--map-atmosphere),
      inset 0 0 28px -14px var(--map-atmosphere);
  }
}
