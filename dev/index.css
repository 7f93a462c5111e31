@font-face {
  font-family: Roboto-Regular;
  src: url('../src/assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: Roboto-Medium;
  src: url('../src/assets/fonts/Roboto-Medium.ttf');
}

@font-face {
  font-family: Roboto-Bold;
  src: url('../src/assets/fonts/Roboto-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: clip;
}

/* Reversed, so that the banners appended to the body appear above the app. */
body {
  display: flex;
  flex-direction: column-reverse;
}

#root {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
}

/* Phones hint no glyph widths, and their scroll indicators take no layout width. */
* {
  text-rendering: geometricPrecision;
  scrollbar-width: none;
}

/* On a phone a multiline field grows with its text. */
#root textarea {
  field-sizing: content;
}

/* A browser scrolls a sheet's hidden overflow to a focused field; a phone does not. */
#root [style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}

/* Everything outside the app: the panel and the stand-ins' system dialogs. */
.system {
  --page: #e9ebef;
  --surface: #ffffff;
  --inset: #f1f2f5;
  --border: #d3d6dd;
  --text: #16181d;
  --muted: #555b66;
  --accent: #1d4ed8;
  color: var(--text);
  color-scheme: light dark;
  font:
    14px/1.4 Roboto-Regular,
    sans-serif;
  overflow-wrap: anywhere;

  @media (prefers-color-scheme: dark) {
    --page: #17181b;
    --surface: #26282d;
    --inset: #34373e;
    --border: #484c55;
    --text: #f3f4f6;
    --muted: #b0b5bf;
    --accent: #9dbcff;
  }

  &,
  * {
    box-sizing: border-box;
  }

  :is(h1, h2, p, ul, dl, dd) {
    margin: 0;
    padding: 0;
    list-style: none;
  }

  :is(h1, h2, strong) {
    font-family: Roboto-Medium, sans-serif;
    font-weight: normal;
  }

  h2 {
    font-size: 16px;
  }

  :is(button, input, select) {
    min-height: 44px;
    padding: 0 12px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--inset);
    color: inherit;
    font: inherit;
  }

  button {
    cursor: pointer;

    &:active {
      opacity: 0.7;
    }

    &.primary {
      border-color: var(--accent);
      background: var(--accent);
      color: var(--surface);
    }
  }

  .muted {
    color: var(--muted);
  }

  .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;

    > * {
      flex: auto;
    }
  }

  &.notice {
    display: grid;
    flex: 1;
    gap: 12px;
    place-content: center;
    padding: 32px;
    background: var(--surface);
    text-align: center;
  }
}
