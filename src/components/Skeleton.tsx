import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../constants/colors';
import {radii, sizes, spacing} from '../constants/spacing';

/** The loading state of a list: the outline of `rowCount` two-line rows. */
export function Skeleton({rowCount = 7}: {rowCount?: number}): JSX.Element {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}>
      {Array.from({length: rowCount}, (_, index) => (
        <View
          key={index}
          style={[styles.row, {opacity: 1 - index / (rowCount + 1)}]}>
          <View style={styles.lines}>
            <View style={[styles.bar, styles.title]} />
            <View style={[styles.bar, styles.subtitle]} />
          </View>
          <View style={[styles.bar, styles.amount]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flexShrink: 1, overflow: 'hidden'},
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  lines: {flex: 1, gap: spacing.sm},
  bar: {height: 14, borderRadius: radii.badge, backgroundColor: colors.divider},
  title: {width: '45%'},
  subtitle: {width: '28%', height: 10},
  amount: {width: 84},
});
