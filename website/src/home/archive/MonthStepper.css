.month-stepper {
  display: flex;
  justify-content: space-between;
}

.month-stepper__select {
  position: relative;
  display: flex;
  align-items: center;
  min-width: 0;

  select {
    padding-right: 36px;
    border: 0;
    appearance: none;
    color: inherit;
    font-family: inherit;
    font-size: 1rem;
    cursor: pointer;
  }

  svg {
    position: absolute;
    right: 14px;
    pointer-events: none;
  }
}
