import { saveCategory } from '../services/commands/categories';
import { useCommand } from './useCommand';

export const useSaveCategory = () => useCommand(saveCategory);
