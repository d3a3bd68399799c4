.event-stepper {
  display: flex;
  flex: 1 1 8.5rem;
  align-items: center;
  justify-content: end;
  min-width: 0;
  white-space: nowrap;
}
