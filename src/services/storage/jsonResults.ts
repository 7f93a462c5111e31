import { decodeBooleans } from './sqlDialect';

type JsonColumn = readonly [name: string, expression: string];

/** SQL text for one row as a JSON object. `columns` must be constants. */
export function formatJsonObject(columns: JsonColumn[]): string {
  const members = columns.map(
    ([name, expression]) => `'${name}', ${expression}`,
  );
  return `json_object(${members.join(', ')})`;
}

/** Reads rows that SQL aggregated into one JSON array, which reaches JavaScript faster than separate cells. */
export function parseJsonRows<Row>(json = '[]'): Row[] {
  const rows = JSON.parse(json);
  decodeBooleans(rows);
  return rows;
}
