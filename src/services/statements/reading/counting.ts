export function countMatches<Item>(
  items: Item[],
  isMatch: (item: Item) => boolean,
): number {
  return items.reduce((count, item) => count + Number(isMatch(item)), 0);
}

/** True when more than half of `items` match, so false for an empty list. */
export function isMajority<Item>(
  items: Item[],
  isMatch: (item: Item) => boolean,
): boolean {
  return countMatches(items, isMatch) * 2 > items.length;
}
