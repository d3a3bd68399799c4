.scrubber {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  gap: 6px;
  min-width: 0;
  min-height: var(--size-touch-target);
}

.scrubber__track {
  position: relative;
  height: 4px;
  margin-bottom: 3px;
  border-radius: 2px;
  background: var(--color-glass-outline);

  span {
    position: absolute;
    border-radius: var(--radius-pill);
  }
}

.scrubber__fill {
  height: 100%;
  background: var(--color-text);
}

.scrubber__tick {
  top: -3px;
  width: 3px;
  height: 10px;
  background: var(--color-accent);
}

.scrubber__thumb {
  top: -4px;
  width: 12px;
  height: 12px;
  margin-left: -6px;
  background: var(--color-text);
}
