import { lightPalette } from '../../theme/colors';

const MARGIN_TEXT_STYLE = `color: ${lightPalette.colors.textSecondary}; font-size: 8pt;`;

/** Escapes every character, so that `text` cannot end the string or the style element. */
function toCssString(text: string): string {
  const escapes = [...text].map(
    character => `\\${character.codePointAt(0)?.toString(16)}`,
  );
  return `'${escapes.join('')}'`;
}

/**
 * Prints `label` and the page number in the bottom margin of each page.
 * An engine without page-margin boxes (WebKit, Chromium before 131) skips both.
 */
export function buildPageNumberStyles(label: string): string {
  return `
@page {
  @bottom-left { content: ${toCssString(label)}; ${MARGIN_TEXT_STYLE} }
  @bottom-right { content: counter(page) ' / ' counter(pages); white-space: nowrap; ${MARGIN_TEXT_STYLE} }
}`;
}
