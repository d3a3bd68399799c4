.event-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 10px 20px;
  border-top: 1px solid var(--color-separator);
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
