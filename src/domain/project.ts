import { z } from 'zod';
import type { IsoDate } from './dates/isoDate';
import { isPastDue } from './dates/overdue';
import { optionalAmountSchema } from './money/amountInput';
import type { MinorUnits } from './money/money';
import {
  allowNull,
  dateSchema,
  idSchema,
  nameSchema,
  optionalIdSchema,
} from './validation';

export const PROJECT_STATUSES = ['active', 'completed', 'archived'] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export interface Project {
  id: string;
  businessId: string;
  contactId: string | null;
  name: string;
  /** In the base currency. */
  budget: MinorUnits | null;
  startDate: IsoDate | null;
  deadline: IsoDate | null;
  status: ProjectStatus;
}

export function isProjectOverdue(
  { status, deadline }: Project,
  today: IsoDate,
): boolean {
  return status === 'active' && isPastDue(deadline, today);
}

export interface Milestone {
  id: string;
  projectId: string;
  title: string;
  dueDate: IsoDate | null;
  isDone: boolean;
}

export const projectInputSchema = z
  .object({
    id: idSchema.optional(),
    businessId: idSchema,
    contactId: optionalIdSchema,
    name: nameSchema,
    budget: optionalAmountSchema,
    startDate: allowNull(dateSchema),
    deadline: allowNull(dateSchema),
    status: z.enum(PROJECT_STATUSES).default('active'),
  })
  .refine(
    ({ startDate, deadline }) =>
      !startDate || !deadline || startDate <= deadline,
    { path: ['deadline'], error: 'projects.errors.deadlineBeforeStart' },
  );

export type ProjectInput = z.input<typeof projectInputSchema>;

export const milestoneInputSchema = z.object({
  id: idSchema.optional(),
  projectId: idSchema,
  title: nameSchema,
  dueDate: allowNull(dateSchema),
  isDone: z.boolean().default(false),
});
