import { decodeBooleans } from './sqlDialect';

type JsonColumn = readonly [name: string, expression: string];

/**
 * SQL text that aggregates a query's rows into one JSON array, which reaches
 * JavaScript faster than separate cells. `columns` must be constants.
 */
export function aggregateJsonRows(columns: JsonColumn[]): string {
  const members = columns.map(
    ([name, expression]) => `'${name}', ${expression}`,
  );
  return `json_group_array(json_object(${members.join(', ')}))`;
}

export function parseJsonRows<Row>(json = '[]'): Row[] {
  const rows = JSON.parse(json);
  decodeBooleans(rows);
  return rows;
}
