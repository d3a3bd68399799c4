.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding-left: 8px;

  h1 {
    display: flex;
  }

  p {
    max-width: 10rem;
    color: var(--color-text-secondary);
    font-size: 0.75rem;
    line-height: 1.35;
    text-align: right;

    @media (width < 76em) {
      display: none;
    }
  }

  @media (width >= 40em) {
    padding-inline: 20px;
  }
}
