.severity-bar {
  display: flex;
  gap: 2px;

  span {
    flex: 1;
    height: 5px;
    border-radius: 2px;
  }
}
