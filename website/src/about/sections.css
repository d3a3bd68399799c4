.about-list > * {
  padding: 12px 16px;

  & + & {
    border-top: 1px solid var(--color-card-outline);
  }
}

.about-figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 16rem), 1fr));
  gap: 12px;
}

.severity-level {
  display: flex;
  align-items: center;
  gap: 16px;

  strong {
    flex: 0 0 2.25rem;
    border-radius: var(--radius-badge);
    color: var(--color-text-on-fill);
    font-size: 1.0625rem;
    line-height: 2.25rem;
    text-align: center;
  }
}

.front-scope {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 16px;

  dt {
    flex: 0 0 9rem;
    font-weight: 600;
  }

  dd {
    flex: 1 1 18rem;
    color: var(--color-text-secondary);
  }
}

.credit {
  display: grid;
  place-items: center start;
  gap: 4px 16px;

  .text-link {
    font-weight: 600;
    line-height: 1.5rem;
  }

  p {
    color: var(--color-text-secondary);
    font-size: 0.875rem;
  }

  .tag {
    padding-block: 4px;
  }

  @media (width >= 48em) {
    grid-template-columns: 1fr auto;

    p {
      grid-column: span 2;
    }

    .tag {
      grid-area: 1 / 2;
    }
  }
}
