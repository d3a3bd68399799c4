.calendar {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
  padding: 4px clamp(4px, 15vw - 44px, 14px) 16px;
  text-align: center;
}

.calendar__grid {
  display: grid;
  grid-template: 1.5rem repeat(6, minmax(3.125rem, auto)) / repeat(7, 1fr);
}

.calendar__day {
  position: relative;
  display: grid;
  place-content: center;
  border: 2px solid var(--color-screen);
  border-radius: calc(var(--radius-card) + 2px);
  outline-offset: -2px;
  font-weight: 700;
  line-height: 1.2;
  isolation: isolate;

  small {
    min-height: 1lh;
    font-size: 0.75rem;
    font-weight: 400;
  }

  &[aria-pressed='true'] {
    background-color: var(--color-text);
    color: var(--color-text-on-fill);

    .calendar__shade {
      display: none;
    }
  }
}

.calendar__weekday {
  font-size: min(0.8125rem, 5vw);
}

/* A month reaches at most two days into its sixth week. */
.calendar__note {
  grid-area: 7 / 3 / auto / -1;
  align-self: end;
  padding-right: 6px;
  text-align: right;
  text-wrap: balance;
}

.calendar__shade {
  position: absolute;
  inset: 0;
  z-index: -1;
  border-radius: var(--radius-card);
  background: var(--color-accent);
}
