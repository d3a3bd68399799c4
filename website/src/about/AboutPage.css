.about {
  display: grid;
  grid-template-columns: 100%;
  gap: 28px 48px;
  padding-block: clamp(28px, 6vw, 72px);
}

.about__introduction {
  grid-column: 1 / -1;
  max-width: 46rem;

  p {
    margin-top: 16px;
    color: var(--color-text-secondary);
    font-size: clamp(1rem, 2.4vw, 1.1875rem);
  }
}

.about__warning {
  display: flex;
  grid-column: 1 / -1;
  gap: 14px;
  padding: 16px 18px;
  border-radius: var(--radius-card);
  background: var(--color-banner-fill);
  color: var(--color-banner-text);

  strong {
    display: block;
  }
}

.about__contents {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;

  a {
    padding: 12px 16px;
    border-radius: var(--radius-pill);
    background-color: var(--color-group);
  }
}

.about__sections {
  display: grid;
  gap: clamp(36px, 5vw, 56px);

  section {
    display: grid;
    gap: 14px;
    scroll-margin-top: 28px;

    > p {
      color: var(--color-text-secondary);
      font-size: 1rem;
      line-height: 1.6;

      strong {
        color: var(--color-text);
        font-weight: 600;
      }
    }
  }

  h2 {
    font-size: 1.375rem;
  }
}

@media (width >= 48em) {
  .about {
    grid-template-columns: 13.5rem minmax(0, 1fr);
    row-gap: 44px;
  }

  .about__contents {
    position: sticky;
    top: 24px;
    flex-direction: column;
    align-self: start;
    gap: 0;
    border-left: 1px solid var(--color-card-outline);

    a {
      border-radius: 0 var(--radius-card) var(--radius-card) 0;
      background-color: transparent;
    }
  }
}
