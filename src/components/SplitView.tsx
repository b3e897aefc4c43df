import {useState, type JSX, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../constants/colors';
import {useLayout} from '../hooks/useLayout';

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
}

/** List and detail side by side on a landscape tablet. Other layouts show the list alone. */
export function SplitView({list, detail}: SplitViewProps): JSX.Element {
  const {isLandscape} = useLayout();
  // Once shown, the detail stays mounted, so that rotating keeps its open forms.
  const [isDetailMounted, setIsDetailMounted] = useState(isLandscape);
  if (isLandscape && !isDetailMounted) {
    setIsDetailMounted(true);
  }
  return (
    <View style={styles.container}>
      <View style={[styles.list, isLandscape ? styles.sideList : styles.fill]}>
        {list}
      </View>
      {isDetailMounted && (
        <View
          aria-hidden={!isLandscape}
          style={isLandscape ? styles.fill : styles.offscreen}>
          {detail}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, flexDirection: 'row', overflow: 'hidden'},
  list: {backgroundColor: colors.surface},
  sideList: {
    width: '32%',
    minWidth: 320,
    maxWidth: 400,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  fill: {flex: 1},
  // `display: 'none'` would also dismiss the native modal of an open dialog.
  offscreen: {
    position: 'absolute',
    left: '100%',
    width: '100%',
    height: '100%',
  },
});
