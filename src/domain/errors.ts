/** Translation key of a message that tells the owner how to correct a problem. */
export type ErrorKey = `${string}.errors.${string}`;

export type ErrorParams = Record<string, string | number>;

/**
 * An expected failure that the UI displays. `message` holds only the key, so
 * that user text in `params` cannot reach a crash report.
 */
export class UserError extends Error {
  override readonly name: string = 'UserError';
  readonly key: ErrorKey;
  readonly params: ErrorParams;

  constructor(key: ErrorKey, params: ErrorParams = {}) {
    super(key);
    this.key = key;
    this.params = params;
  }
}

export interface FieldIssue {
  /** Dotted path into the command input, such as `lines.0.quantity`. */
  field: string;
  key: ErrorKey;
  params?: ErrorParams;
}

/** Invalid command input. Forms display each issue beside its field. */
export class ValidationError extends UserError {
  override readonly name = 'ValidationError';
  readonly issues: FieldIssue[];

  constructor(firstIssue: FieldIssue, ...otherIssues: FieldIssue[]) {
    super(firstIssue.key, firstIssue.params);
    this.issues = [firstIssue, ...otherIssues];
  }
}
