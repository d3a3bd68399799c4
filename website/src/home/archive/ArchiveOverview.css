.overview {
  position: relative;
  margin: 0 36px 4px 16px;
  cursor: pointer;
  user-select: none;

  svg {
    width: 100%;
    height: 26px;
    border-bottom: 1px solid var(--color-track);
    fill: var(--color-accent);
    fill-opacity: 0.55;
  }

  @media (width < 60em), (height < 42em) {
    display: none;
  }
}

.overview__months {
  display: flex;
  color: var(--color-text-secondary);
  font-size: 0.6875rem;
  line-height: 1.125rem;
  white-space: nowrap;

  span {
    width: 0;
  }

  strong {
    color: var(--color-text);
  }
}

.overview__cursor {
  position: absolute;
  top: 0;
  width: 2px;
  height: 27px;
  margin-left: -1px;
  border-radius: 1px;
  background: var(--color-text);
  pointer-events: none;
}

.overview .tooltip {
  bottom: calc(100% + 2px);
}
