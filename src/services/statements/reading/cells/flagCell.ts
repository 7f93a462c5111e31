import { MONEY_IN_FLAG, MONEY_OUT_FLAG } from '../vocabulary/cellWords';
import { toKeywords } from './textCell';

/** 1 is money in and -1 is money out. */
export type Sign = 1 | -1;

export function negateSign(sign: Sign): Sign {
  return sign === 1 ? -1 : 1;
}

export function normalizeFlag(cell: string): string {
  // `toKeywords` would drop a lone minus sign as punctuation.
  return cell === '-' ? cell : toKeywords(cell);
}

/** `flag` is the output of `normalizeFlag`. */
export function getFlagSign(flag: string): Sign | null {
  if (MONEY_IN_FLAG.test(flag)) {
    return 1;
  }
  return MONEY_OUT_FLAG.test(flag) ? -1 : null;
}
