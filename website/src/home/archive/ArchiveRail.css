.rail {
  overflow: auto hidden;
  outline-offset: -2px;
  overscroll-behavior-x: contain;
  scrollbar-width: none;
  user-select: none;
}

.rail__months {
  position: relative;
  box-sizing: content-box;
  height: 6.375rem;
  border-inline: 10px solid transparent;
}
