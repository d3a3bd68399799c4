.dialog {
  width: 100%;
  max-width: 30rem;
  max-height: calc(100dvh - 24px);
  margin: auto auto 0;
  border: 1px solid var(--color-card-outline);
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--color-screen);
  color: inherit;
  box-shadow: 0 16px 48px rgb(0 0 0 / 50%);
  animation: slide-in 180ms ease-out;

  &::backdrop {
    background: rgb(0 0 0 / 35%);
  }
}

.dialog__header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 8px 8px 4px 20px;
  background: var(--color-screen);
}
