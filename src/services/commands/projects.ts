import { createId } from '../../domain/ids';
import { readAmount } from '../../domain/money/amountInput';
import {
  type Milestone,
  milestoneInputSchema,
  type Project,
  projectInputSchema,
} from '../../domain/project';
import { idInputSchema, reassignInputSchema } from '../../domain/validation';
import { getBusiness } from '../storage/repositories/businesses';
import { reassignLinks } from '../storage/repositories/links';
import {
  getProject,
  removeMilestone,
  removeProject,
  upsertMilestone,
  upsertProject,
} from '../storage/repositories/projects';
import { defineCommand } from './defineCommand';

export const saveProject = defineCommand(
  projectInputSchema,
  async ({ db }, { id = createId(), budget, ...fields }) => {
    const { baseCurrency } = await getBusiness(db, fields.businessId);
    const project: Project = {
      ...fields,
      id,
      budget:
        budget === null ? null : readAmount('budget', budget, baseCurrency),
    };
    await upsertProject(db, project);
    return project;
  },
);

export const deleteProject = defineCommand(
  reassignInputSchema,
  async ({ db }, { id, replacementId }) => {
    const project = await getProject(db, id);
    await reassignLinks(db, 'projectId', project, replacementId);
    await removeProject(db, id);
  },
);

export const saveMilestone = defineCommand(
  milestoneInputSchema,
  async ({ db }, { id = createId(), ...fields }) => {
    const milestone: Milestone = { ...fields, id };
    await upsertMilestone(db, milestone);
    return milestone;
  },
);

export const deleteMilestone = defineCommand(idInputSchema, ({ db }, { id }) =>
  removeMilestone(db, id),
);
