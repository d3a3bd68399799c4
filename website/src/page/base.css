/* Element defaults and text styles. The layer lets any component's style sheet override them. */
@layer base {
  *,
  ::before,
  ::after {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    scrollbar-width: thin;
  }

  html {
    background: var(--color-screen);
    color: var(--color-text);
    font-family: Montserrat, system-ui, sans-serif;
    scrollbar-color: var(--color-track) transparent;
    -webkit-font-smoothing: antialiased;
    -webkit-tap-highlight-color: transparent;
    text-size-adjust: 100%;
  }

  body {
    font-size: 0.9375rem;
    line-height: 1.47;
    overflow-wrap: anywhere;
    text-wrap: pretty;
  }

  a {
    color: inherit;
    text-decoration: none;
  }

  button {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-align: inherit;
    cursor: pointer;
  }

  a:active,
  button:active {
    opacity: 0.7;
  }

  button:is(:disabled, [aria-disabled='true']) {
    opacity: 0.35;
    cursor: default;
  }

  ul,
  ol {
    list-style: none;
  }

  img,
  svg {
    display: block;
    flex: none;
  }

  :focus-visible {
    outline: 2px solid var(--color-action);
    outline-offset: 2px;
  }

  [data-focus-fallback] {
    outline: none;
  }

  .section-title {
    font-size: 1.125rem;
    font-weight: 600;
    line-height: 1.35;
  }

  .label {
    font-size: 0.875rem;
    font-weight: 500;
  }

  .metadata {
    color: var(--color-text-secondary);
    font-size: 0.8125rem;
    font-weight: 400;
  }

  .visually-hidden {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
  }

  @media (prefers-reduced-motion: reduce) {
    *,
    ::before,
    ::after {
      animation: none !important;
      transition: none !important;
    }
  }
}

@keyframes slide-in {
  from {
    translate: 0 12px;
  }
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
