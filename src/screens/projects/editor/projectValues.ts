import { createId } from '../../../domain/ids';
import { toMajorText } from '../../../domain/money/money';
import type { Project, ProjectInput } from '../../../domain/project';

export type ProjectValues = Required<ProjectInput>;

export function createBlankProject(businessId: string): ProjectValues {
  return {
    id: createId(),
    businessId,
    contactId: null,
    name: '',
    budget: null,
    startDate: null,
    deadline: null,
    status: 'active',
  };
}

export function toProjectValues(
  project: Project,
  baseCurrency: string,
): ProjectValues {
  const { budget } = project;
  return {
    ...project,
    budget: budget === null ? null : toMajorText(budget, baseCurrency),
  };
}
