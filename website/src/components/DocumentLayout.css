.document {
  --column-width: 1000px;

  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  min-height: 100dvh;

  > :is(header, main, .footer) {
    padding-inline: max(20px, (100% - var(--column-width)) / 2);
  }

  > header {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    padding-block: 10px;
    border-bottom: 1px solid var(--color-separator);
    background: var(--color-bar);
  }

  h1 {
    font-size: clamp(1.75rem, 5vw, 2.75rem);
    letter-spacing: -0.02em;
    line-height: 1.15;
    text-wrap: balance;
  }
}
