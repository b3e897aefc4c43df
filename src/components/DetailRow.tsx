import type {JSX, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../constants/spacing';
import {Text} from './Text';

interface DetailRowProps {
  label: string;
  /** Text, or an element such as an `Amount`. */
  children: ReactNode;
}

/** A label on the left and its value on the right. */
export function DetailRow({label, children}: DetailRowProps): JSX.Element {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text align="right" style={styles.value}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  label: {maxWidth: '60%', flexShrink: 1},
  value: {flex: 1},
});
