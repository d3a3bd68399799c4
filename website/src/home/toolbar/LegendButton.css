.legend-button {
  margin-left: auto;
}

.legend-button__name {
  display: contents;
}

.legend-button__symbols {
  display: none;
  gap: 12px;
  font-size: 0.75rem;
  font-weight: 500;

  span {
    display: flex;
    align-items: center;
    gap: 5px;
  }

  svg {
    width: 16px;
  }
}

@container toolbar (width >= 59rem) {
  .home:not([data-view='without-globe']) {
    .legend-button__name {
      display: none;
    }

    .legend-button__symbols {
      display: flex;
    }
  }
}
