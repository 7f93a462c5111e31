import { toSingleLine } from '../cells/textCell';
import type { RowExcerpt, SkippedRow, SkipReason, TableRow } from '../types';

const MAX_EXCERPT_LENGTH = 200;

export function toExcerptText(text: string): string {
  return toSingleLine(text.slice(0, MAX_EXCERPT_LENGTH));
}

export function toRowExcerpt({ line, cells }: TableRow): RowExcerpt {
  return { line, text: toExcerptText(cells.filter(Boolean).join(' · ')) };
}

export function toSkippedRow(row: TableRow, reason: SkipReason): SkippedRow {
  return { ...toRowExcerpt(row), reason };
}
