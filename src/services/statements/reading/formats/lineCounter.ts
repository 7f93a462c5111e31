/** Returns a lookup from offsets in `text`, given in ascending order, to line numbers. */
export function createLineCounter(
  text: string,
  firstLine = 1,
): (offset: number) => number {
  let line = firstLine;
  let nextBreakOffset = text.indexOf('\n');
  return offset => {
    while (nextBreakOffset !== -1 && nextBreakOffset < offset) {
      line += 1;
      nextBreakOffset = text.indexOf('\n', nextBreakOffset + 1);
    }
    return line;
  };
}
