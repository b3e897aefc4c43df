import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, tones, type Tone} from '../constants/colors';
import {radii, spacing} from '../constants/spacing';
import {useLayout} from '../hooks/useLayout';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The first action is the primary one. */
  actions?: ButtonProps[];
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  actions = [],
}: EmptyStateProps): JSX.Element {
  const {isShort} = useLayout();
  return (
    <View style={[styles.container, isShort && styles.compactContainer]}>
      <View
        style={[
          styles.iconCircle,
          isShort && styles.compactIconCircle,
          {backgroundColor: colors[tones[tone].fill]},
        ]}>
        <Icon name={icon} size={isShort ? 28 : 36} color={tones[tone].text} />
      </View>
      <Text variant="rowTitle" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? 'primary' : 'secondary'}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  compactContainer: {paddingVertical: spacing.md},
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
  compactIconCircle: {width: 56, height: 56, marginBottom: 0},
  message: {maxWidth: 400},
  actions: {
    minWidth: 160,
    maxWidth: '100%',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
