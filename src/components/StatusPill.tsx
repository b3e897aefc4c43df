import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../constants/colors';
import {radii, sizes, spacing} from '../constants/spacing';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface StatusPillProps {
  icon: IconName;
  label: string;
  /** Shown instead of `label` where space is short; may be empty. */
  shortLabel?: string;
  needsAttention: boolean;
  onPress(): void;
}

/** A status in the top bar, which turns gold when it needs attention. */
export function StatusPill({
  icon,
  label,
  shortLabel = label,
  needsAttention,
  onPress,
}: StatusPillProps): JSX.Element {
  const color = needsAttention ? 'text' : 'onBrand';
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, needsAttention && styles.attention]}>
        <Icon name={icon} size={18} color={color} />
        {shortLabel !== '' && (
          <Text
            variant={needsAttention ? 'captionBold' : 'caption'}
            color={color}>
            {shortLabel}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.brandRaised,
  },
  attention: {backgroundColor: colors.accent},
});
