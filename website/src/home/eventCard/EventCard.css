.event-card {
  display: grid;
  grid-template-columns: 100%;
  gap: 14px;
  padding: 16px 20px;
  container-type: inline-size;
}

.event-card__header {
  --size-badge: clamp(45px, 16cqw, 56px);

  display: flex;
  align-items: center;
  gap: 14px;

  h2 {
    font-size: clamp(1.0625rem, 5.6cqw, 1.25rem);
    line-height: 1.3;
  }
}

.event-card__tags {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 10px;

  .severity-bar {
    width: min(88px, 24cqw);
  }
}

.event-card__times {
  display: flex;
  flex-wrap: wrap;
  gap: 8px min(36px, 6cqw);
}

.event-card__correction {
  padding: 12px;
  border-radius: var(--radius-card);
  background: var(--color-banner-fill);
  color: var(--color-banner-text);

  strong {
    display: block;
    font-size: 0.875rem;
  }
}

.event-card__casualties {
  padding-left: 12px;
  border-left: 2px solid var(--color-track);
  font-weight: 500;
}

.event-card__attribution {
  align-content: center;
  min-height: var(--size-touch-target);
  font-size: 0.8125rem;
}

.event-card--skeleton {
  overflow: hidden;

  .skeleton:not(.kind-badge) {
    flex: 1;
    height: 36px;
  }

  > .skeleton:nth-child(2) {
    width: 60%;
    height: 20px;
  }

  > .skeleton:last-child {
    height: 120px;
  }
}
