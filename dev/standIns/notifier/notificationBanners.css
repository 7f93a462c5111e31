/* Banners stay until pressed, so they take their own row and cover no control. */
.system.banners {
  display: flex;
  gap: 8px;
  padding: 8px;
  background: var(--page);

  ul {
    display: flex;
    flex: 1;
    gap: 8px;
    overflow-x: auto;
    scrollbar-width: thin;
  }

  li {
    display: grid;
    flex: 1 0 85%;
  }

  button {
    min-width: 44px;
    background: var(--surface);
  }

  li button {
    display: grid;
    align-content: start;
    max-height: 80px;
    padding: 8px 12px;
    overflow: hidden;
    text-align: start;
  }
}
