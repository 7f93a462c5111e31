import type { z } from 'zod';
import {
  type IsoDate,
  type IsoDateTime,
  toIsoDate,
} from '../../domain/dates/isoDate';
import { validateInput } from '../../domain/validateInput';
import type { Services } from '../services';
import { isForeignKeyError } from '../storage/sqlErrors';
import { createNotFoundError } from '../storage/sqlHelpers';

export type CommandServices = Pick<
  Services,
  'db' | 'files' | 'clock' | 'settings'
>;

/** `db` is the command's open transaction. */
export interface CommandContext extends CommandServices {
  now: IsoDateTime;
  today: IsoDate;
}

type Command<Input, Result> = (
  services: CommandServices,
  input: Input,
) => Promise<Result>;

/** Joins the open transaction when `services` is another command's context. */
export function runInTransaction<Result>(
  services: CommandServices,
  task: (context: CommandContext) => Promise<Result>,
): Promise<Result> {
  const instant = services.clock.now();
  const time = { now: instant.toISOString(), today: toIsoDate(instant) };
  if (services.db.isTransaction) {
    return task({ ...time, ...services });
  }
  return services.db
    .transaction()
    .execute(db => task({ ...services, ...time, db }))
    .catch(error => {
      // An open form can still name a record that was deleted in another tab.
      throw isForeignKeyError(error) ? createNotFoundError() : error;
    });
}

/** A command validates its input, then commits everything or nothing. */
export function defineCommand<Schema extends z.ZodType, Result>(
  schema: Schema,
  handler: (
    context: CommandContext,
    input: z.output<Schema>,
  ) => Promise<Result>,
): Command<z.input<Schema>, Result> {
  return async (services, input) => {
    const validInput = validateInput(schema, input);
    return runInTransaction(services, context => handler(context, validInput));
  };
}
