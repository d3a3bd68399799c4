.kind-badge {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-badge);
  height: var(--size-badge);
  border-radius: var(--radius-badge);

  svg {
    width: 60%;
    height: 60%;
  }
}
