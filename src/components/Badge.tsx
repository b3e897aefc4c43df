import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, tones, type Tone} from '../constants/colors';
import {radii, spacing} from '../constants/spacing';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  /** A large badge has a strong outline, for a balance beside a buyer's name. */
  isLarge?: boolean;
}

export function Badge({label, tone, isLarge = false}: BadgeProps): JSX.Element {
  const {text, fill, border} = tones[tone];
  const palette = {
    backgroundColor: colors[fill],
    borderColor: colors[isLarge ? text : border],
  };
  return (
    <View style={[styles.badge, isLarge && styles.large, palette]}>
      <Text variant={isLarge ? 'bodyBold' : 'captionBold'} color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radii.badge,
  },
  large: {paddingHorizontal: 10, paddingVertical: spacing.xs},
});
