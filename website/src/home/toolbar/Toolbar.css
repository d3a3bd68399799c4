.toolbar {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 10px 10px 10px 6px;
  container: toolbar / inline-size;
  pointer-events: none;

  > * {
    pointer-events: auto;
  }
}

.toolbar__action {
  flex: none;
}

@container toolbar (width < 33rem) {
  .toolbar__action {
    padding: 0;
  }

  .toolbar__label {
    display: none;
  }
}

@media (width >= 40em) {
  .toolbar {
    gap: 8px;
    padding: 12px 16px;
  }
}

/* With room to spare, each dialog opens under its button. */
@media (width >= 48em) and (height >= 36em) {
  .toolbar {
    .dialog {
      width: 25rem;
      max-height: calc(100dvh - 80px);
      border-radius: var(--radius-chip);
    }

    .legend-dialog {
      margin: 64px 16px auto auto;
    }

    .calendar-dialog {
      margin: 64px auto auto calc(var(--sidebar-width) + 16px);
    }
  }
}
