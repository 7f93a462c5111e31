import { v7 as uuidV7 } from 'uuid';

// These digits hold the millisecond and a counter that starts at a random value.
const ORDERED_HEX_DIGIT_COUNT = 22;
const ID_RADIX = 36;
const ID_LENGTH = 16;

let lastId = { time: 0, value: 0n };

function readUuidPrefix(): bigint {
  const hexDigits = uuidV7().replace(/-/g, '');
  return BigInt(`0x${hexDigits.slice(0, ORDERED_HEX_DIGIT_COUNT)}`);
}

/**
 * The start of a version 7 UUID, in base 36. Ids ascend with time, and sort after
 * the whole UUIDs of database format 1. They are short because every index repeats them.
 */
export function createId(): string {
  const time = Date.now();
  const nextValue = lastId.value + 1n;
  // One UUID a millisecond, because each needs a native call for its random bytes.
  const value = time === lastId.time ? nextValue : readUuidPrefix();
  // The clock may have been set back.
  lastId = { time, value: value > nextValue ? value : nextValue };
  return lastId.value.toString(ID_RADIX).padStart(ID_LENGTH, '0');
}
