.event-actions {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 10px 20px;
  border-top: 1px solid var(--color-separator);
  background: var(--color-screen);
  container-type: inline-size;

  .button {
    flex: 1 1 auto;
    padding-inline: 12px;
  }

  @container (width < 20rem) {
    svg {
      display: none;
    }
  }
}
