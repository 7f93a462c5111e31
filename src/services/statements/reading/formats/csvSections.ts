import { visitInSlices } from '../../../concurrency/timeSlicing';
import type { Sign } from '../cells/flagCell';
import { toKeywords } from '../cells/textCell';
import { getHeaderSign } from '../columns/moneyColumns';
import { AMOUNT_ROLES } from '../rows/skipReasons';
import type { ColumnRole, StatementSource, TableRow } from '../types';
import { MONTH_NAME } from '../vocabulary/dateWords';
import { BALANCE_HEADER } from '../vocabulary/headerWords';

type Table = Pick<StatementSource, 'titleRows' | 'header' | 'rows'>;

/** A row of one cell is a heading. A month or a page number does not end a section. */
function getSectionSign(
  signAbove: Sign | null,
  { cells }: TableRow,
): Sign | null {
  const [cell = '', otherCell] = cells.filter(Boolean);
  if (otherCell) {
    return signAbove;
  }
  const heading = toKeywords(cell);
  const isSubheading = MONTH_NAME.test(heading) || /\d/.test(heading);
  return getHeaderSign(heading) ?? (isSubheading ? signAbove : null);
}

function hasOtherAmountColumns(
  names: string[],
  laterNames: string[],
  roles: ColumnRole[],
): boolean {
  return names.some((name, index) => {
    const laterName = laterNames[index] ?? '';
    return (
      AMOUNT_ROLES.includes(roles[index] ?? 'ignored') &&
      laterName !== name &&
      (laterNames.includes(name) ||
        BALANCE_HEADER.test(laterName) ||
        getHeaderSign(laterName) !== getHeaderSign(name))
    );
  });
}

/** Gives each row what the headings and later headers above it say about it. */
export async function markSections(
  { titleRows, header, rows }: Table,
  roles: ColumnRole[],
): Promise<TableRow[]> {
  const names = header.map(toKeywords);
  const dateIndex = roles.indexOf('date');
  const dateName = names[dateIndex];
  const markedRows: TableRow[] = [];
  let sectionSign = titleRows.reduce(getSectionSign, null);
  let skipReason: TableRow['skipReason'];
  await visitInSlices(rows, row => {
    const { line, cells } = row;
    const laterNames = /\d/.test(cells[dateIndex] ?? '')
      ? []
      : cells.map(toKeywords);
    if (dateName && laterNames.includes(dateName)) {
      skipReason = hasOtherAmountColumns(names, laterNames, roles)
        ? 'otherColumns'
        : undefined;
    }
    sectionSign = getSectionSign(sectionSign, row);
    markedRows.push({ line, cells, skipReason, sectionSign });
  });
  return markedRows;
}
