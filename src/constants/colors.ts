export const colors = {
  brand: '#1f3a89',
  brandDark: '#172c6a',
  brandRaised: '#3a5197',
  brandTint: '#e6ecfd',
  brandBorder: '#c9d5f7',
  onBrand: '#ffffff',
  onBrandMuted: '#c9d5f7',
  accent: '#f1c74b',
  accentTint: '#fdf5dc',
  accentBorder: '#ecdcaa',
  warning: '#7d5700',
  success: '#12784a',
  successTint: '#e2f5eb',
  successBorder: '#bfe3cf',
  danger: '#c01f24',
  dangerTint: '#fdecec',
  dangerBorder: '#f5cdce',
  text: '#0e172b',
  textMuted: '#566074',
  surface: '#ffffff',
  background: '#f5f7fc',
  neutralTint: '#ebeef5',
  divider: '#e0e6f0',
  inputBorder: '#7b8494',
  shadow: '#0e172b29',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Matching text, fill and border colors for badges and notices. */
export const tones = {
  neutral: {text: 'textMuted', fill: 'neutralTint', border: 'divider'},
  brand: {text: 'brand', fill: 'brandTint', border: 'brandBorder'},
  success: {text: 'success', fill: 'successTint', border: 'successBorder'},
  warning: {text: 'warning', fill: 'accentTint', border: 'accentBorder'},
  danger: {text: 'danger', fill: 'dangerTint', border: 'dangerBorder'},
} as const satisfies Record<string, Record<string, ColorName>>;

export type Tone = keyof typeof tones;
