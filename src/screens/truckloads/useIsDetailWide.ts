import {useLayout} from '../../hooks/useLayout';

/** The narrowest window in which two panels fit beside the rail and the truckload list. */
const MIN_WIDE_LANDSCAPE_WIDTH = 1120;

/** True if a truckload's detail has room for its sales and its lines side by side. */
export function useIsDetailWide(): boolean {
  const {width, isPhone, isLandscape} = useLayout();
  return isLandscape ? width >= MIN_WIDE_LANDSCAPE_WIDTH : !isPhone;
}
