.top-bar {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 10px 10px 10px 8px;
  isolation: isolate;
  pointer-events: none;

  > * {
    pointer-events: auto;
  }

  /* Darkens the map behind the name, so that it keeps its contrast. */
  &::before {
    position: absolute;
    inset: 0 0 -28px;
    z-index: -1;
    background: linear-gradient(var(--color-screen) 15%, transparent);
    content: '';
  }

  h1 {
    display: flex;
  }

  > button {
    margin-left: auto;
  }
}

@media (width < 760px) {
  .top-bar__action {
    padding: 0;

    span {
      display: none;
    }
  }
}

@media (width >= 760px) {
  .top-bar {
    gap: 8px;
    padding: 14px 16px;

    h1 {
      flex: 0 1 calc(var(--panel-width) - 8px);
      padding-left: 6px;
    }

    .legend-dialog,
    .calendar-dialog {
      width: 25rem;
      max-height: calc(100dvh - 88px);
      border-radius: var(--radius-chip);
    }

    .legend-dialog {
      margin: 72px 16px auto auto;
    }

    .calendar-dialog {
      margin: 72px auto auto min(var(--panel-width) + 16px, 100vw - 26rem);
    }
  }
}
