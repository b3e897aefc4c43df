import type {JSX, ReactNode} from 'react';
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
  return (
    <View style={styles.container}>
      <View style={[styles.list, isLandscape ? styles.sideList : styles.fill]}>
        {list}
      </View>
      {isLandscape && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, flexDirection: 'row'},
  list: {backgroundColor: colors.surface},
  sideList: {
    width: '32%',
    minWidth: 320,
    maxWidth: 400,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  fill: {flex: 1},
});
