import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { type IsoDate, toDayNumber } from '../../../domain/dates/isoDate';
import { visitInSlices } from '../../concurrency/timeSlicing';
import type { PlannedRow } from './types';

/** Bounds the work for one row, so that many equal rows cannot take quadratic time. */
const MAX_CHECKS_PER_DAY = 50;

interface Dated {
  date: IsoDate;
}

/** Pairs a row with a candidate that has the same key. A null key pairs with nothing. */
export interface PairingRule<Candidate> {
  getRowKey: (row: PlannedRow) => string | null;
  getCandidateKey: (candidate: Candidate) => string | null;
  isCompatible?: (row: PlannedRow, candidate: Candidate) => boolean;
  /** How far the candidate's date may lie from the row's. Both default to 0. */
  daysBefore?: number;
  daysAfter?: number;
}

/** Maps key and day number to a stack whose top is the first candidate. */
async function indexCandidates<Candidate extends Dated>(
  candidates: Candidate[],
  rule: PairingRule<Candidate>,
) {
  const stacksByKey = new Map<string | null, Map<number, Candidate[]>>();
  await visitInSlices([...candidates].reverse(), candidate => {
    const key = rule.getCandidateKey(candidate);
    if (key !== null) {
      const day = toDayNumber(candidate.date);
      const stacksByDay =
        stacksByKey.get(key) ?? new Map<number, Candidate[]>();
      const stack = stacksByDay.get(day) ?? [];
      stack.push(candidate);
      stacksByKey.set(key, stacksByDay.set(day, stack));
    }
  });
  return stacksByKey;
}

function takeCompatible<Candidate>(
  stack: Candidate[],
  row: PlannedRow,
  { isCompatible }: PairingRule<Candidate>,
) {
  const candidate = stack
    .slice(-MAX_CHECKS_PER_DAY)
    .reverse()
    .find(other => isCompatible?.(row, other) ?? true);
  if (candidate) {
    stack.splice(stack.lastIndexOf(candidate), 1);
  }
  return candidate;
}

/** Each pass lists day offsets. Every row tries one pass before any row tries the next. */
async function runPasses<Candidate extends Dated>(
  rows: PlannedRow[],
  candidates: Candidate[],
  rule: PairingRule<Candidate>,
  passes: number[][],
) {
  const stacksByKey = await indexCandidates(candidates, rule);
  const searches: {
    row: PlannedRow;
    day: number;
    stacksByDay: Map<number, Candidate[]>;
  }[] = [];
  await visitInSlices(stacksByKey.size > 0 ? rows : [], row => {
    const stacksByDay = stacksByKey.get(rule.getRowKey(row));
    if (stacksByDay) {
      searches.push({ row, day: toDayNumber(row.date), stacksByDay });
    }
  });

  const pairs = new Map<PlannedRow, Candidate>();
  for (const offsets of passes) {
    await visitInSlices(searches, ({ row, day, stacksByDay }) => {
      for (const offset of offsets) {
        const stack = !pairs.has(row) && stacksByDay.get(day + offset);
        const candidate = stack && takeCompatible(stack, row, rule);
        if (candidate) {
          pairs.set(row, candidate);
        }
      }
    });
  }
  return pairs;
}

/**
 * Prefers the closest dates. In a run of daily payments that post late, that
 * leaves both ends unpaired, so date order is used when it pairs more rows.
 */
async function applyRule<Candidate extends Dated>(
  rows: PlannedRow[],
  candidates: Candidate[],
  rule: PairingRule<Candidate>,
) {
  const offsets = range(-(rule.daysBefore ?? 0), (rule.daysAfter ?? 0) + 1);
  const closestFirst = sortBy(offsets, Math.abs).map(offset => [offset]);
  const closestPairs = await runPasses(rows, candidates, rule, closestFirst);
  if (offsets.length === 1 || closestPairs.size === 0) {
    return closestPairs;
  }
  const orderedPairs = await runPasses(rows, candidates, rule, [offsets]);
  return orderedPairs.size > closestPairs.size ? orderedPairs : closestPairs;
}

/** Pairs one to one. Each rule gets what the earlier ones left. `rows` must be oldest first. */
export async function findPairs<Candidate extends Dated>(
  rows: PlannedRow[],
  candidates: Candidate[],
  rules: PairingRule<Candidate>[],
): Promise<Map<PlannedRow, Candidate>> {
  const pairs = new Map<PlannedRow, Candidate>();
  const freeCandidates = new Set(candidates);
  for (const rule of rules) {
    if (freeCandidates.size === 0) {
      break;
    }
    const freeRows = rows.filter(row => !pairs.has(row));
    for (const [row, candidate] of await applyRule(
      freeRows,
      [...freeCandidates],
      rule,
    )) {
      pairs.set(row, candidate);
      freeCandidates.delete(candidate);
    }
  }
  return pairs;
}
