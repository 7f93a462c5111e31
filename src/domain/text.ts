import deburr from 'lodash/deburr';

const PRINTABLE_ASCII = /^[ -~]*$/;

/** Case and accent folding, so that `CRÈME` and `creme` compare equal. */
export function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  if (PRINTABLE_ASCII.test(lowerCase)) {
    return lowerCase;
  }
  // Decomposing first lets `deburr` strip Greek and Cyrillic accents too.
  return deburr(lowerCase.normalize('NFD')).replace(/ς/g, 'σ').normalize('NFC');
}

export function splitSearchTerms(search: string): string[] {
  return foldText(search).split(/\s+/).filter(Boolean);
}

/** True when `text` contains every word of `search`, in whole or in part. */
export function matchesSearch(text: string, search: string): boolean {
  const searchText = foldText(text);
  return splitSearchTerms(search).every(term => searchText.includes(term));
}
