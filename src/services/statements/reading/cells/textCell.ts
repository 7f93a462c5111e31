import { foldText } from '../../../../domain/text';

const MAX_KEYWORD_TEXT_LENGTH = 300;
const NON_ASCII = /[^ -~]/;
// eslint-disable-next-line no-control-regex -- Fixed-width exports pad with NUL.
const WHITESPACE_OR_CONTROL = /[\s\u0000-\u001f]+/g;
const PLACEHOLDER = /^([-–—]*|n\/a|null)$/i;

/** Turns full-width characters and no-break spaces into their ASCII forms. */
export function normalizeWidth(text: string): string {
  return NON_ASCII.test(text) ? text.normalize('NFKC') : text;
}

/** The form that vocabulary patterns match: folded words between single spaces. */
export function toKeywords(text: string): string {
  return foldText(normalizeWidth(text.slice(0, MAX_KEYWORD_TEXT_LENGTH)))
    .replace(/[\s_\-–.,:;!?/\\()[\]*'’"#]+/g, ' ')
    .trim();
}

export function isBlankCell(cell: string): boolean {
  return cell === '' || PLACEHOLDER.test(cell);
}

export function toSingleLine(cell: string): string {
  if (isBlankCell(cell)) {
    return '';
  }
  const text = cell.replace(WHITESPACE_OR_CONTROL, ' ').trim();
  return NON_ASCII.test(text) ? text.normalize('NFC') : text;
}
