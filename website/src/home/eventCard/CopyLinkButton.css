.copy-link {
  position: relative;
  display: flex;

  .tooltip {
    top: 100%;
    right: 4px;
  }
}
