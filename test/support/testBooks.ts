import { createTestBusiness } from './testBusiness';
import { openTestServices } from './testServices';

export { TODAY } from '../standIns/nodeDevice';
export { createLine } from './testBusiness';

/** `createTestBusiness`, in new books unless `openedServices` is given. */
export async function createTestBooks(businessFields = {}, openedServices?) {
  const services = openedServices ?? (await openTestServices());
  return createTestBusiness(services, businessFields);
}
