import { saveContact } from '../services/commands/contacts';
import { useCommand } from './useCommand';

export const useSaveContact = () => useCommand(saveContact);
