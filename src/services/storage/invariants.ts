import type { ProgressListener } from '../concurrency/progress';
import { AMOUNT_INVARIANTS } from './invariants/amounts';
import { DERIVED_INVARIANTS } from './invariants/derived';
import { LINK_INVARIANTS } from './invariants/links';
import { VALUE_INVARIANTS } from './invariants/values';
import type { Database } from './schema';

/** These concern the records themselves, so they carry over into a backup. */
const RECORD_INVARIANTS = {
  ...LINK_INVARIANTS,
  ...VALUE_INVARIANTS,
  ...AMOUNT_INVARIANTS,
};

/** What is true of the books after every command. */
const INVARIANTS = { ...RECORD_INVARIANTS, ...DERIVED_INVARIANTS };

export type InvariantName = keyof typeof INVARIANTS;

export const RECORD_INVARIANT_NAMES = Object.keys(
  RECORD_INVARIANTS,
) as InvariantName[];

async function filterViolatedNames(
  db: Database,
  names: InvariantName[],
  onProgress?: ProgressListener,
): Promise<InvariantName[]> {
  const violatedNames: InvariantName[] = [];
  for (const [index, name] of names.entries()) {
    onProgress?.(index / names.length);
    if (!(await INVARIANTS[name](db))) {
      violatedNames.push(name);
    }
  }
  return violatedNames;
}

/** Empty when the books are consistent. */
export function listViolatedInvariants(
  db: Database,
  onProgress?: ProgressListener,
) {
  return filterViolatedNames(
    db,
    Object.keys(INVARIANTS) as InvariantName[],
    onProgress,
  );
}

/** Leaves out derived data, which a restore rebuilds. */
export function listViolatedRecordInvariants(db: Database) {
  return filterViolatedNames(db, RECORD_INVARIANT_NAMES);
}
