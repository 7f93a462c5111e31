import { foldText } from '../../../../domain/text';

const MAX_KEYWORD_TEXT_LENGTH = 300;
const NON_ASCII = /[^ -~]/;
// eslint-disable-next-line no-control-regex -- Fixed-width exports pad with NUL.
const WHITESPACE_OR_CONTROL = /[\s\u0000-\u001f]+/g;
// A spreadsheet's accounting format shows zero as `$ -`.
const PLACEHOLDER = /^([-–—]*|[$€£¥₹]\s*-|-\s*[$€£¥₹]|n\/a|null)$/i;
const DASH = /[\u2010-\u2015\u2212]/g;
const INVISIBLE_MARK = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Turns full-width characters and no-break spaces into their ASCII forms. */
export function normalizeWidth(text: string): string {
  return NON_ASCII.test(text) ? text.normalize('NFKC') : text;
}

/** Also gives a date or an amount plain hyphens, and removes invisible direction marks. */
export function normalizeSymbols(text: string): string {
  return normalizeWidth(text).replace(DASH, '-').replace(INVISIBLE_MARK, '');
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
