/* Where each part of the page goes. The parts style themselves. */
.home {
  position: fixed;
  inset: 0;
  display: grid;
  overflow: clip;

  > .top-bar {
    grid-area: top;
  }

  > .panel {
    grid-area: panel;
  }

  > .globe-viewport {
    grid-area: viewport;
  }

  > .map-controls {
    grid-area: controls;
  }

  > .archive {
    grid-area: archive;
    border-top: 1px solid var(--color-separator);
    background: var(--color-bar);
  }
}

.home[data-view='without-globe'] {
  grid-template:
    'top top top' auto
    '. panel .' minmax(0, 1fr)
    'archive archive archive' auto / 1fr minmax(0, 45rem) 1fr;
}

@media (width < 760px) {
  .home[data-view='globe'] {
    grid-template: 'top' auto 'viewport' 1fr 'controls' auto 'archive' auto / 100%;

    > .panel {
      display: none;
    }
  }

  .home[data-view='list'] {
    grid-template: 'top' auto 'panel' minmax(0, 1fr) 'controls' auto 'archive' auto / 100%;

    > .globe-view {
      visibility: hidden;
    }

    > .panel {
      grid-row-end: controls;
    }

    /* Leaves room for the view toggle, which floats over the footer. */
    .footer {
      min-height: 74px;
      padding-right: 132px;
    }

    :is(.globe-viewport, .replay-bar, .replay-caption, .map-notice, .footer a) {
      display: none;
    }
  }

  .home[data-view='details'] {
    grid-template: 'top' auto 'viewport' 1fr 'panel' auto / 100%;

    > .panel {
      max-height: 62dvh;
      border-top: 1px solid var(--color-card-outline);
      border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
      animation: slide-in 200ms ease-out;
    }

    :is(.map-controls, .archive, .date-stepper, .day-list, .footer) {
      display: none;
    }
  }

  .home:not([data-view='details']) .brand__name {
    display: none;
  }
}

@media (width >= 760px) {
  .home {
    --panel-width: clamp(21.5rem, 32vw, 28rem);

    grid-template:
      'top top' auto
      'panel viewport' minmax(0, 1fr)
      'panel controls' auto
      'archive archive' auto / var(--panel-width) minmax(0, 1fr);

    > .panel {
      margin: 0 0 16px 16px;
      border: 1px solid var(--color-card-outline);
      border-radius: var(--radius-chip);
      box-shadow: 0 8px 32px rgb(0 0 0 / 35%);
    }

    .view-toggle {
      display: none;
    }
  }
}
