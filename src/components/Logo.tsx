import type {JSX} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {colors} from '../constants/colors';

/** An awning above two ledger lines, for a navy background. */
export function Logo({size}: {size: number}): JSX.Element {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M11 5h26l8 12a7 7 0 0 1-14 0a7 7 0 0 1-14 0a7 7 0 0 1-14 0z"
        fill={colors.accent}
      />
      <Rect x={9} y={29} width={30} height={5} rx={1.5} fill={colors.onBrand} />
      <Rect x={9} y={38} width={19} height={5} rx={1.5} fill={colors.onBrand} />
    </Svg>
  );
}
