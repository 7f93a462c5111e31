import type { Random } from '../../../dev/sampleBooks/random';
import type { Model } from '../model/books';

/** One command of the app, paired with its effect on the model. */
export interface Operation {
  /** Relative frequency in generated sequences. */
  weight: number;
  /** Throws `NoTargetError` when the model has no record to act on. */
  createInput?(model: Model, random: Random): object;
  /** False when the app must reject the input. Defaults to true. */
  isAllowed?(model: Model, input): boolean;
  runCommand(services, input): Promise<unknown>;
  /** Replaces `result` when it lacks an id that the app generated. */
  readGeneratedIds?(services, result): Promise<unknown>;
  /** Reads nothing from `result` but the ids that the app generated. */
  updateModel?(model: Model, input, result): void;
  /** A failure may leave it partly done, and a retry completes it. */
  isResumable?: boolean;
  /** Every stored row and file must be the same afterwards. */
  isBooksPreserving?: boolean;
  /** A restore brings back categories that the model's own copy holds already. */
  isRestore?: boolean;
}

export type Operations = Record<string, Operation>;

export class NoTargetError extends Error {}
