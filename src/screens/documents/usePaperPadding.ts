import type {ViewStyle} from 'react-native';
import {spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';

/** Returns the `contentContainerStyle` of the scroll view inside a `DocumentFrame`. */
export function usePaperPadding(): Pick<ViewStyle, 'padding'> {
  return {padding: useLayout().isPhone ? spacing.lg : spacing.xl};
}
