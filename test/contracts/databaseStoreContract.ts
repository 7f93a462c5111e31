import { connectionCases } from './connectionCases';
import { fileCases } from './fileCases';

/** What the app relies on in every `DatabaseStore`: phone, browser and Node. */
export const databaseStoreContract = [...connectionCases, ...fileCases];
