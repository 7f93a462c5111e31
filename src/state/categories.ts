import { deleteCategory, saveCategory } from '../services/commands/categories';
import { getCategory } from '../services/storage/repositories/categories';
import { useCommand } from './useCommand';
import { useSavedRecord } from './useSavedRecord';

export function useCategoryEditorData(id: string | undefined) {
  return useSavedRecord('category', id, getCategory);
}

export const useSaveCategory = () => useCommand(saveCategory);
export const useDeleteCategory = () => useCommand(deleteCategory);
