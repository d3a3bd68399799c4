/* Where each part of the page goes. The parts style themselves. */
.home {
  --sidebar-width: clamp(20rem, 31vw, 28rem);

  position: relative;
  display: grid;
  height: 100dvh;
  overflow: clip;
  isolation: isolate;

  > .masthead {
    grid-area: masthead;
  }

  > .toolbar {
    grid-area: toolbar;
  }

  > .globe-viewport {
    grid-area: viewport;
  }

  > .map-controls {
    grid-area: controls;
  }

  > .archive {
    grid-area: archive;
    border-top: 1px solid var(--color-card-outline);
    background: var(--color-bar);
  }

  > .panel {
    grid-area: panel;
  }

  > .footer {
    grid-area: footer;
    background: var(--color-bar);
  }
}

/* Narrow: the globe, the list or one event's details, as data-view says. */
@media (width < 40em) {
  .home {
    grid-template:
      'masthead toolbar' auto
      'viewport viewport' minmax(0, 1fr)
      'controls controls' auto
      'archive archive' auto
      'footer footer' auto / auto minmax(0, 1fr);

    > .globe-view {
      position: fixed;

      /* Darkens the map behind the brand, so that it keeps its contrast. */
      &::after {
        position: absolute;
        inset: 0 0 auto;
        height: 5rem;
        background: linear-gradient(var(--color-bar), transparent);
        content: '';
        pointer-events: none;
      }
    }

    > .footer {
      justify-content: center;
      padding: 0 8px 6px;
      font-size: 0.6875rem;
      text-align: center;

      a {
        display: none;
      }
    }
  }

  .home:not([data-view='details']) .brand__name,
  .home[data-view='globe'] > .panel {
    display: none;
  }

  .home[data-view='list'] {
    > .globe-view {
      visibility: hidden;
    }

    > .panel {
      grid-area: viewport / viewport / controls / controls;
    }

    /* Lets the last row scroll clear of the view toggle. */
    .panel__scroller {
      padding-bottom: 72px;
      scroll-padding-bottom: 72px;
    }

    :is(.globe-viewport, .replay-bar, .replay-caption, .map-notice) {
      display: none;
    }
  }

  /* The page itself scrolls, which slides the panel over the fixed globe like a sheet. */
  .home[data-view='details'] {
    grid-template:
      'masthead toolbar' auto
      'viewport viewport' minmax(32svh, 1fr)
      'panel panel' auto
      'footer footer' auto / auto minmax(0, 1fr);
    height: auto;
    min-height: 100dvh;

    > .panel {
      border-top: 1px solid var(--color-card-outline);
      border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
      animation: slide-in 200ms ease-out;
    }

    .details-pane__header {
      padding-top: 10px;

      /* The sheet's handle. */
      &::before {
        position: absolute;
        inset: 6px calc(50% - 18px) auto;
        height: 4px;
        border-radius: var(--radius-pill);
        background: var(--color-sheet-handle);
        content: '';
      }
    }

    .panel__scroller {
      overflow: visible;
    }

    > .footer {
      background: var(--color-screen);
    }

    :is(.map-controls, .archive, .date-stepper, .day-list) {
      display: none;
    }
  }

  /* Keeps a focused link clear of the panel's sticky header and actions. */
  html {
    scroll-padding-block: 4.5rem;
  }
}

/* Wide: a sidebar beside the globe. */
@media (width >= 40em) {
  .home {
    grid-template:
      'masthead toolbar' auto
      'panel viewport' minmax(0, 1fr)
      'panel controls' auto
      'panel archive' auto
      'footer archive' min-content / var(--sidebar-width) minmax(0, 1fr);

    > .globe-view {
      left: var(--sidebar-width);
    }

    .view-toggle {
      display: none;
    }
  }

  .home:not([data-view='without-globe']) {
    > .masthead {
      border-bottom: 1px solid var(--color-separator);
      background: var(--color-bar);
    }

    > :is(.masthead, .panel, .footer) {
      border-right: 1px solid var(--color-card-outline);
    }
  }
}

/* Short: no room for the rail. The date chip still reaches every day. */
@media (height < 28em) {
  .home {
    .rail {
      display: none;
    }

    > .archive {
      border: 0;
    }

    @media (width >= 40em) {
      grid-template-areas: 'masthead toolbar' 'panel viewport' 'panel controls' 'panel archive' 'footer footer';
    }
  }
}

.home[data-view='without-globe'] {
  grid-template-areas: 'masthead toolbar' 'panel panel' 'archive archive' 'footer footer';
  grid-template-rows: auto minmax(0, 1fr) auto auto;

  @media (width >= 52em) {
    > .panel {
      justify-self: center;
      width: 48rem;
      margin-block: 4px 16px;
      border: 1px solid var(--color-card-outline);
      border-radius: var(--radius-chip);
    }
  }
}
