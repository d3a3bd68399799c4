.brand {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-width: var(--size-touch-target);
  min-height: var(--size-touch-target);
  border-radius: var(--radius-card);
}

.brand__name {
  font-size: 20px;
  font-weight: 700;
  letter-spacing: -0.01em;
}
