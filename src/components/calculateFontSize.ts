import {typography, type TextVariant} from '../constants/typography';

/** Shrinks the font of `text` that is longer than `fitLength`, so that it keeps that width. */
export function calculateFontSize(
  variant: TextVariant,
  text: string,
  fitLength: number,
): number {
  return Math.floor(
    typography[variant].fontSize * Math.min(1, fitLength / text.length),
  );
}
