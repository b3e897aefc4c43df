import {useWindowDimensions} from 'react-native';

const MIN_TABLET_WIDTH = 700;
const MIN_LANDSCAPE_WIDTH = 840;
const MIN_REGULAR_HEIGHT = 740;

export interface Layout {
  width: number;
  height: number;
  /** One column. If neither this nor `isLandscape` is set, the layout is a portrait tablet. */
  isPhone: boolean;
  /** A navigation rail, and panes side by side. */
  isLandscape: boolean;
  /** Too short for full-size keys and figures, in any of the three layouts. */
  isShort: boolean;
}

export function useLayout(): Layout {
  const {width, height} = useWindowDimensions();
  return {
    width,
    height,
    isPhone: width < MIN_TABLET_WIDTH,
    isLandscape: width >= MIN_LANDSCAPE_WIDTH && width > height,
    isShort: height < MIN_REGULAR_HEIGHT,
  };
}
