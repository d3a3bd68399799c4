.globe {
  position: absolute;
  inset: 0;
  contain: strict;
  /* Unlike hidden, clip does not let a focused button near an edge scroll the canvas. */
  overflow: clip;
  outline: none;
  cursor: grab;
  touch-action: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;

  &:active {
    cursor: grabbing;
  }

  &:focus-visible::after {
    content: '';
    position: absolute;
    inset: 0;
    border: 2px solid;
    pointer-events: none;
  }

  canvas {
    position: absolute;
    width: 100%;
    height: 100%;
  }
}

.globe__targets {
  button {
    position: absolute;
    margin: 0;
    padding: 0;
    border: 0;
    border-radius: 22px;
    background: none;
    color: inherit;
    cursor: pointer;

    @media (hover: hover) {
      &:hover {
        background: rgb(255 255 255 / 10%);
      }
    }

    &:active {
      background: rgb(255 255 255 / 20%);
    }

    &:focus-visible {
      outline: 2px solid;
      outline-offset: -2px;
    }
  }

  /* While the camera moves, the buttons are not over their markers. */
  &[aria-busy='true'] {
    opacity: 0;
    pointer-events: none;
  }
}
