import { v7 as uuidV7 } from 'uuid';

/** Version 7 UUIDs ascend with time, which keeps index inserts sequential. */
export function createId(): string {
  return uuidV7();
}
