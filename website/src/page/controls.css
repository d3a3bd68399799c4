/* Controls and surfaces that need only a class name. */
@layer base {
  .button,
  .icon-button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-width: var(--size-touch-target);
    min-height: var(--size-touch-target);
    font-size: 0.875rem;
    font-weight: 600;
    white-space: nowrap;
  }

  .button {
    padding-inline: 16px;
    border-radius: var(--radius-card);
    background-color: var(--color-control);
  }

  .button--primary {
    background-color: var(--color-action);
    color: var(--color-text-on-fill);
    font-weight: 700;
  }

  .icon-button {
    flex: none;
    border-radius: var(--radius-pill);
  }

  .text-link {
    color: var(--color-action);
    font-weight: 500;
    text-underline-offset: 3px;
  }

  .card {
    border: 1px solid var(--color-card-outline);
    border-radius: var(--radius-card);
    background-color: var(--color-card);
  }

  .glass {
    border-radius: var(--radius-pill);
    background-color: var(--color-glass);
    box-shadow: inset 0 0 0 1px var(--color-glass-outline);
    backdrop-filter: blur(12px);
  }

  .tag,
  .tooltip {
    padding: 2px 8px;
    border-radius: var(--radius-badge);
    background-color: var(--color-control);
    color: var(--color-text);
    font-size: 0.75rem;
    font-weight: 600;
    white-space: nowrap;
  }

  .tooltip {
    position: absolute;
    padding-block: 4px;
    background-color: var(--color-text);
    color: var(--color-text-on-fill);
  }

  .skeleton {
    display: block;
    border-radius: var(--radius-badge);
    background-color: var(--color-control);
    animation: pulse 900ms ease-in-out infinite alternate;
  }

  /* A range input that covers its parent, which draws the track. Only its focus ring shows. */
  .overlay-range {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: var(--radius-badge);
    appearance: none;
    background: none;
    cursor: pointer;

    &::-webkit-slider-thumb {
      width: 1px;
      height: var(--size-touch-target);
      appearance: none;
      opacity: 0;

      /* On iOS a drag must start on the thumb. Scaling widens it without shortening its travel. */
      scale: 44 1;
    }

    &::-moz-range-thumb {
      width: 1px;
      opacity: 0;
    }
  }

  @media (hover: hover) {
    :is(.button, .icon-button, .hoverable):hover:not(:disabled, [aria-disabled='true']) {
      background-image: linear-gradient(color-mix(in srgb, var(--color-text) 6%, transparent) 0 0);
    }

    .text-link:hover {
      text-decoration: underline;
    }
  }
}
