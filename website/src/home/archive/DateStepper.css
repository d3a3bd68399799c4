.date-stepper {
  display: flex;
  min-width: 0;

  .button {
    flex-wrap: wrap;
    gap: 0 8px;
    padding-inline: 14px;
    border-radius: inherit;
    background-color: transparent;
    font-size: 0.9375rem;
  }

  @container toolbar (width < 18rem) {
    .button svg {
      display: none;
    }
  }

  @container toolbar (width < 24rem) {
    .icon-button {
      display: none;
    }
  }

  /* A fixed width keeps "Next day" under the pointer from one date to the next. */
  @container toolbar (width >= 24rem) {
    flex: none;

    .button {
      width: 11.5rem;
      padding: 0;
    }
  }
}
