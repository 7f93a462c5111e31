export function toJsonColumn(value: object | null): string | null {
  return value === null ? null : JSON.stringify(value);
}

export function parseJsonColumn<Value>(json: string | null): Value | null {
  return json === null ? null : JSON.parse(json);
}
