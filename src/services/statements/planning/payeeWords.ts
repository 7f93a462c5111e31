import { toKeywords } from '../reading/cells/textCell';

const MAX_PAYEE_WORD_COUNT = 6;
const MIN_SHARED_WORD_LENGTH = 3;

/** Words that banks put around a name, legal forms, and months. */
const STOP_WORDS = new Set(
  `pos card debit credit purchase payment pmt visa mastercard contactless checkcard check cheque
  ach sepa direct online mobile recurring authorized deposit transfer refund return ref reference
  inv invoice kartenzahlung lastschrift uberweisung gutschrift paiement carte cb virement
  to from on at the and for of www com inc llc ltd limited gmbh co corp plc bv
  jan feb mar apr may jun jul aug sep oct nov dec`.split(/\s+/),
);

/** A date or a reference has several digits, unlike a name such as `O2`. */
const REFERENCE = /\d.*\d|^[\d&+@=<>|%$€£]*$/;

function listNameWords(keywords: string): string[] {
  return keywords
    .split(' ')
    .filter(word => !STOP_WORDS.has(word) && !REFERENCE.test(word));
}

/** Equal for `POS 0314 CORNER CAFE #22` and `Corner Café Ltd`. */
export function toPayeeKey(name: string): string {
  return listNameWords(toKeywords(name))
    .slice(0, MAX_PAYEE_WORD_COUNT)
    .join(' ');
}

/** A row with its `toKeywords` text, or a match candidate. */
type Named = { keywords: string } | { description: string };

// One record is compared with many, so its words are extracted once.
const wordsByRecord = new WeakMap<Named, string[]>();

function listComparableWords(record: Named): string[] {
  let words = wordsByRecord.get(record);
  if (!words) {
    const keywords =
      'keywords' in record ? record.keywords : toKeywords(record.description);
    words = listNameWords(keywords).filter(
      word => word.length >= MIN_SHARED_WORD_LENGTH,
    );
    wordsByRecord.set(record, words);
  }
  return words;
}

export function hasSharedName(record: Named, otherRecord: Named): boolean {
  const otherWords = listComparableWords(otherRecord);
  return listComparableWords(record).some(word => otherWords.includes(word));
}

/** Every run of consecutive words, up to `maxWordCount` long. Longest first. */
export function listWordRuns(
  keywords: string,
  maxWordCount = MAX_PAYEE_WORD_COUNT,
): string[][] {
  const words = keywords.split(' ');
  const runs: string[][] = [];
  for (let length = maxWordCount; length > 0; length -= 1) {
    for (let start = 0; start + length <= words.length; start += 1) {
      runs.push(words.slice(start, start + length));
    }
  }
  return runs;
}
