export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radii = {
  badge: 6,
  control: 8,
  card: 12,
  sheet: 20,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  topBar: 56,
  row: 64,
  rail: 80,
  /** Widest single column of form fields or text on a tablet. */
  contentColumn: 720,
} as const;
