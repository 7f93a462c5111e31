import type { z } from 'zod';
import { type ErrorKey, type FieldIssue, ValidationError } from './errors';

function isErrorKey(message: string): message is ErrorKey {
  return message.includes('.errors.');
}

function toFieldIssue(issue: z.core.$ZodIssue): FieldIssue {
  const field = issue.path.join('.');
  const key = isErrorKey(issue.message)
    ? issue.message
    : 'common.errors.invalid';
  switch (issue.code) {
    case 'too_big':
      return { field, key, params: { maximum: Number(issue.maximum) } };
    case 'too_small':
      return { field, key, params: { minimum: Number(issue.minimum) } };
    case 'custom':
      return { field, key, params: issue.params };
    default:
      return { field, key };
  }
}

export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [firstIssue, ...otherIssues] = result.error.issues.map(toFieldIssue);
  throw firstIssue
    ? new ValidationError(firstIssue, ...otherIssues)
    : result.error;
}
