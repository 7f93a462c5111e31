import type { ProgressListener } from './progress';

const TIME_SLICE_MS = 20;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Visits every item, and yields to the event loop after each time slice. */
export async function visitInSlices<Item>(
  items: Item[],
  visitItem: (item: Item, index: number) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  let deadline = Date.now() + TIME_SLICE_MS;
  let index = 0;
  for (const item of items) {
    visitItem(item, index);
    index += 1;
    if (Date.now() >= deadline) {
      onProgress?.(index / items.length);
      await yieldToEventLoop();
      deadline = Date.now() + TIME_SLICE_MS;
    }
  }
}
