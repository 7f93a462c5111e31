.pdf-view {
  position: relative;
  flex: 1;
  align-self: stretch;

  > div {
    position: absolute;
    inset: 0;
    overflow-y: auto;
  }

  canvas {
    display: block;
    width: 100%;
    margin-bottom: 8px;
  }
}
