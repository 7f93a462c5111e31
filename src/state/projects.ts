import type { DateRange } from '../domain/dates/isoDate';
import {
  deleteMilestone,
  deleteProject,
  saveMilestone,
  saveProject,
} from '../services/commands/projects';
import {
  getProject,
  listMilestones,
} from '../services/storage/repositories/projects';
import {
  getProjectSummary,
  listProjectSummaries,
} from '../services/storage/repositories/projectSummaries';
import { useBooksQuery } from './useBooksQuery';
import { useCommand } from './useCommand';
import { useSavedRecord } from './useSavedRecord';

/** `range` limits the figures, and defaults to all time. */
export function useProjectSummaries(businessIds: string[], range?: DateRange) {
  return useBooksQuery(['projectSummaries', businessIds, range], ({ db }) =>
    listProjectSummaries(db, businessIds, range),
  );
}

export function useProjectDetails(id: string) {
  return useBooksQuery(['projectDetails', id], async ({ db }) => ({
    project: await getProjectSummary(db, id),
    milestones: await listMilestones(db, id),
  }));
}

export function useProjectEditorData(id: string | undefined) {
  return useSavedRecord('project', id, getProject);
}

export const useSaveProject = () => useCommand(saveProject);
export const useDeleteProject = () => useCommand(deleteProject);
export const useSaveMilestone = () => useCommand(saveMilestone);
export const useDeleteMilestone = () => useCommand(deleteMilestone);
