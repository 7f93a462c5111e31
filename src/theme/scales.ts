export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  control: 12,
  card: 16,
  sheet: 20,
  tabBar: 24,
  round: 999,
} as const;

export const sizes = {
  gutter: spacing.lg,
  rowIcon: 36,
  touchTarget: 44,
  control: 48,
  floatingButton: 56,
  tabBar: 64,
} as const;

export const SCRIM_OPACITY = 0.55;

/** Style objects, because styled-components turns `box-shadow` into iOS-only properties. */
export const shadows = {
  card: { boxShadow: '0px 1px 3px rgba(17, 24, 39, 0.08)' },
  raised: { boxShadow: '0px 4px 14px rgba(0, 0, 0, 0.22)' },
  tabBar: { boxShadow: '0px -1px 8px rgba(17, 24, 39, 0.08)' },
} as const;
