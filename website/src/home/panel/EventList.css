.event-row {
  display: flex;
  align-items: center;
  border-bottom: 1px solid var(--color-separator);

  &[aria-current='true'] {
    background-color: var(--color-action-fill);
    box-shadow: inset 3px 0 var(--color-action);
  }

  a {
    outline-offset: -3px;
  }
}

.event-row__content {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 14px;
  min-width: 0;
  padding: 12px 4px 12px 20px;
  border-radius: var(--radius-card);
}

.event-row__texts {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 7px;
  min-width: 0;
}

.event-row__title {
  font-weight: 700;
  line-height: 1.33;
}

.event-row__details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;

  time {
    color: var(--color-text);
    font-weight: 500;
  }
}

.event-row__note {
  display: flex;
  flex-basis: 100%;
  align-items: center;
  gap: 5px;
}

.event-row__badge {
  display: grid;
  gap: 5px;
}

.event-row--skeleton {
  gap: 24px;
  padding: 14px 20px;

  .event-row__texts > * {
    height: 15px;

    &:nth-child(2) {
      width: 65%;
    }

    &:nth-child(3) {
      width: 40%;
    }
  }
}
