.system.desktop {
  display: flex;
  gap: 24px;
  align-items: center;
  justify-content: safe center;
  height: 100%;
  padding: 12px;
  overflow-x: auto;
  background: var(--page);

  iframe {
    box-sizing: content-box;
    flex: none;
    width: 390px;
    height: min(844px, 100% - 20px);
    border: 10px solid #3b3e46;
    border-radius: 32px;
    background: var(--surface);
  }

  .panel {
    flex: 0 1 370px;
    height: min(864px, 100%);
    padding: 0;
  }
}

.system.panel {
  display: grid;
  flex: 1;
  gap: 12px;
  align-content: start;
  padding: 12px;
  overflow-y: auto;
  background: var(--page);
  font-size: 13px;
  scrollbar-width: thin;

  section {
    display: grid;
    gap: 8px;
    padding: 14px;
    border-radius: 12px;
    background: var(--surface);
  }

  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
  }

  :is(button, input, select) {
    min-height: 34px;
  }

  ul {
    max-height: 190px;
    overflow-y: auto;
    scrollbar-width: thin;

    &:empty {
      display: none;
    }
  }

  li {
    padding: 6px 0;
  }

  li + li {
    border-top: 1px solid var(--border);
  }
}
