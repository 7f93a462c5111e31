dialog.system[open] {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: none;
  max-height: 92%;
  margin: auto 0 0;
  padding: 20px 16px;
  border: 0;
  border-radius: 20px 20px 0 0;
  background: var(--surface);

  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }

  :is(form, ul) {
    display: grid;
    gap: 12px;
  }

  dd {
    white-space: pre-wrap;
  }

  li {
    display: grid;
    grid-template-columns: 1fr max-content;
    gap: 12px;
    align-items: center;
  }

  .file-preview {
    display: flex;
    width: 100%;
    height: 60vh;
    object-fit: contain;
  }
}
