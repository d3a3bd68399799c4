.legend {
  display: grid;
  gap: 16px;
  padding: 0 20px 20px;

  ul {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(max(7.5rem, 40%), 1fr));
    gap: 10px 8px;
    padding: 12px;
  }

  li {
    display: flex;
    align-items: center;
    gap: 10px;
  }
}
