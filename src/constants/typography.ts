import type {TextStyle} from 'react-native';

export const FONT_FAMILY = 'Roboto';

/** The largest system font scale at which the keypad layouts still fit. */
export const MAX_FONT_SCALE = 1.3;

export const typography = {
  caption: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  captionBold: {fontSize: 14, lineHeight: 20, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  bodyBold: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  rowTitle: {fontSize: 17, lineHeight: 24, fontWeight: '700'},
  title: {fontSize: 20, lineHeight: 28, fontWeight: '700'},
  subtotal: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  key: {fontSize: 28, lineHeight: 34, fontWeight: '500'},
  amount: {fontSize: 28, lineHeight: 36, fontWeight: '700'},
  total: {fontSize: 32, lineHeight: 40, fontWeight: '700'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
