.card-section {
  display: grid;
  grid-template-columns: 100%;
  gap: 6px;

  h3 {
    font-weight: 600;
  }
}
