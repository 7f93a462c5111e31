import type { ProgressListener } from '../concurrency/progress';
import { AMOUNT_INVARIANTS } from './invariants/amounts';
import { DERIVED_INVARIANTS } from './invariants/derived';
import { LINK_INVARIANTS } from './invariants/links';
import { VALUE_INVARIANTS } from './invariants/values';
import type { Database } from './schema';

/** What is true of the books after every command. A restore requires all of it. */
const INVARIANTS = {
  ...LINK_INVARIANTS,
  ...VALUE_INVARIANTS,
  ...AMOUNT_INVARIANTS,
  ...DERIVED_INVARIANTS,
};

type InvariantName = keyof typeof INVARIANTS;

/** Empty when the books are consistent. */
export async function listViolatedInvariants(
  db: Database,
  onProgress?: ProgressListener,
): Promise<InvariantName[]> {
  const names = Object.keys(INVARIANTS) as InvariantName[];
  const violatedNames: InvariantName[] = [];
  for (const [index, name] of names.entries()) {
    onProgress?.(index / names.length);
    if (!(await INVARIANTS[name](db))) {
      violatedNames.push(name);
    }
  }
  return violatedNames;
}
