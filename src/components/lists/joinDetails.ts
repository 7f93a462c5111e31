/** Joins the parts that are present into one line: `Travel · Acme`. */
export function joinDetails(
  parts: (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}
