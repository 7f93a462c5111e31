import { isMajority } from '../counting';
import type { ParsedRow } from '../rows/parseRows';
import { isNegativeRow, type MultiplierLookup } from './directionEvidence';
import type { ResolutionContext } from './resolutionContext';

/** Signs `rows` by headings such as Income and Expenses. Null unless the file has both and nothing better. */
export function resolveSectionDirections(
  rows: ParsedRow[],
  { columns: { roles } }: ResolutionContext,
): MultiplierLookup | null {
  const hasUnsignedSections = [1, -1]
    .map(sign => rows.filter(row => row.tableRow.sectionSign === sign))
    .every(
      section => section.length > 0 && !isMajority(section, isNegativeRow),
    );
  return hasUnsignedSections &&
    !roles.includes('balance') &&
    !roles.includes('direction')
    ? row => row.tableRow.sectionSign ?? null
    : null;
}
