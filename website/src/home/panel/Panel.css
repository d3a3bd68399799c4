.panel {
  display: flex;
  flex-direction: column;
  min-height: 0;
  overflow: hidden;
  background: var(--color-screen);

  @media (height < 500px) {
    .footer {
      display: none;
    }
  }
}

.panel__banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 2px 20px;
  background: var(--color-banner-fill);
  color: var(--color-banner-text);
  font-size: 0.8125rem;

  span {
    flex: 1;
  }

  button {
    min-height: var(--size-touch-target);
    font-weight: 600;
  }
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
  padding: 4px 20px 8px;
}

.panel__scroller {
  position: relative;
  display: flex;
  flex: 1 1 auto;
  flex-direction: column;
  overflow-y: auto;
  overscroll-behavior: contain;
}
