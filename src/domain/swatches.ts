/** The colors offered for categories and brands. */
export const SWATCHES = {
  green: '#16A34A',
  blue: '#3B82F6',
  violet: '#8B5CF6',
  orange: '#EA580C',
  teal: '#0D9488',
  pink: '#EC4899',
  amber: '#D97706',
  cyan: '#0891B2',
  red: '#EF4444',
  indigo: '#6366F1',
  lime: '#65A30D',
  slate: '#748094',
} as const;

/** Cycles through the swatches, so that neighbors differ. */
export function getSwatchColor(index: number): string {
  const colors = Object.values(SWATCHES);
  return colors[index % colors.length] ?? SWATCHES.slate;
}
