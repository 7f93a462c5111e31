import { filter, remove } from 'lodash';
import {
  deleteContact,
  saveContact,
} from '../../../src/services/commands/contacts';
import {
  deleteMilestone,
  deleteProject,
  saveMilestone,
  saveProject,
} from '../../../src/services/commands/projects';
import {
  findById,
  hasValidLinks,
  type Model,
  upsertRecord,
} from '../model/books';
import {
  createRecordId,
  pickDate,
  pickDecimal,
  pickIdentity,
  pickLinkId,
  pickRecord,
} from './inputs';
import type { Operations } from './operation';

/** The replacement can be the deleted record itself, which the app must reject. */
export function pickReassignment(random, record, records) {
  const candidates = filter(records, { businessId: record.businessId });
  const replacement = random.pickItem([null, ...candidates]);
  return { id: record.id, replacementId: replacement?.id ?? null };
}

export function isValidReplacement({ id, replacementId }): boolean {
  return id !== replacementId;
}

export function reassignLinks(
  model: Model,
  field: string,
  { id, replacementId },
) {
  const records = [
    ...model.transactions,
    ...model.documents,
    ...model.recurrences,
  ];
  for (const record of filter(records, { [field]: id })) {
    record[field] = replacementId;
  }
}

export const recordOperations: Operations = {
  saveContact: {
    weight: 4,
    createInput: (model, random) => ({
      ...pickIdentity(model, random, 'contacts'),
      kind: 'client',
      name: random.pickItem(['Acme', 'Müller & Söhne', '山田商店']),
    }),
    runCommand: saveContact,
    updateModel: (model, input) => upsertRecord(model.contacts, input),
  },

  deleteContact: {
    weight: 1,
    createInput: (model, random) =>
      pickReassignment(
        random,
        pickRecord(random, model.contacts),
        model.contacts,
      ),
    isAllowed: (_model, input) => isValidReplacement(input),
    runCommand: deleteContact,
    updateModel(model, input) {
      remove(model.contacts, { id: input.id });
      reassignLinks(model, 'contactId', input);
    },
  },

  saveProject: {
    weight: 3,
    createInput(model, random) {
      const identity = pickIdentity(model, random, 'projects');
      return {
        ...identity,
        name: 'Project',
        contactId: pickLinkId(random, model.contacts, identity),
        budget: pickDecimal(random, 5000, 0),
        status: random.pickItem(['active', 'completed', 'archived']),
      };
    },
    isAllowed: hasValidLinks,
    runCommand: saveProject,
    updateModel: (model, input) => upsertRecord(model.projects, input),
  },

  deleteProject: {
    weight: 1,
    createInput: (model, random) =>
      pickReassignment(
        random,
        pickRecord(random, model.projects),
        model.projects,
      ),
    isAllowed: (_model, input) => isValidReplacement(input),
    runCommand: deleteProject,
    updateModel(model, input) {
      remove(model.projects, { id: input.id });
      remove(model.milestones, { projectId: input.id });
      reassignLinks(model, 'projectId', input);
    },
  },

  saveMilestone: {
    weight: 1,
    createInput: (model, random) => ({
      id: createRecordId(model, 'milestones'),
      projectId: pickRecord(random, model.projects).id,
      title: 'Milestone',
      dueDate: pickDate(model, random),
      isDone: random.pickBoolean(0.5),
    }),
    runCommand: saveMilestone,
    updateModel(model, input) {
      const { businessId } = findById(model.projects, input.projectId);
      model.milestones.push({ ...input, businessId });
    },
  },

  deleteMilestone: {
    weight: 1,
    createInput: (model, random) => ({
      id: pickRecord(random, model.milestones).id,
    }),
    runCommand: deleteMilestone,
    updateModel: (model, { id }) => remove(model.milestones, { id }),
  },
};
