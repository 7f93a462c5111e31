import { v7 as uuidV7 } from 'uuid';

// These digits hold the millisecond and a counter that starts at a random value.
const ORDERED_HEX_DIGIT_COUNT = 22;
const ID_RADIX = 36;
const ID_LENGTH = 16;

/**
 * The start of a version 7 UUID, in base 36. Ids ascend with time, and sort after
 * the whole UUIDs of database format 1. They are short because every index repeats them.
 */
export function createId(): string {
  const hexDigits = uuidV7()
    .replace(/-/g, '')
    .slice(0, ORDERED_HEX_DIGIT_COUNT);
  return BigInt(`0x${hexDigits}`).toString(ID_RADIX).padStart(ID_LENGTH, '0');
}
