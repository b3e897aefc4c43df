import type {JSX, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../constants/spacing';
import {Text} from './Text';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above any control, with its error or hint below. */
export function Field({label, hint, error, children}: FieldProps): JSX.Element {
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="captionBold" color="textMuted">
        {label}
      </Text>
      {children}
      {message !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
});
