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
} from '../services/storage/repositories/reports/projectSummaries';
import { useBooksQuery } from './useBooksQuery';
import { useCommand } from './useCommand';
import { useSavedRecord } from './useSavedRecord';

export function useProjectSummaries(businessIds: string[]) {
  return useBooksQuery(['projectSummaries', businessIds], ({ db }) =>
    listProjectSummaries(db, businessIds),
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
