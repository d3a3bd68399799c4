.panel {
  display: flex;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
  background: var(--color-screen);
}

/* The list stays in place under the details, so that it keeps its scroll position. */
.panel__stack {
  display: grid;
  flex: 1 1 auto;
  grid-template: minmax(0, 1fr) / 100%;
  min-height: 0;

  > * {
    display: flex;
    flex-direction: column;
    grid-area: 1 / 1;
  }

  > [inert] {
    visibility: hidden;
  }
}

.panel__heading {
  padding: 14px 20px 4px;
}

.panel__scroller {
  position: relative;
  display: flex;
  flex: 1 1 auto;
  flex-direction: column;
  overflow-y: auto;
  overscroll-behavior: contain;
}
