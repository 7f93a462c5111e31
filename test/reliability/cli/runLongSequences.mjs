import { randomInt } from 'node:crypto';
import { runJest } from './runJest.mjs';

runJest(['reliability/commandSequences'], {
  SEQUENCE_COUNT: process.env.SEQUENCE_COUNT ?? 500,
  SEQUENCE_SEED: process.env.SEQUENCE_SEED ?? randomInt(2 ** 31),
});
