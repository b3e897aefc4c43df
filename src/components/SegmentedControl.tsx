import type {JSX} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../constants/colors';
import {radii, sizes, spacing} from '../constants/spacing';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  disabled?: boolean;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): JSX.Element {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            disabled={segment.disabled}
            onPress={() => onChange(segment.value)}
            style={[styles.target, segment.disabled && styles.disabled]}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'bodyBold' : 'body'}
                color={isSelected ? 'brand' : 'textMuted'}
                align="center">
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
    backgroundColor: colors.brandTint,
  },
  // The width follows the label, so that a long one does not wrap at a large font scale.
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  disabled: {opacity: 0.45},
  segment: {flexGrow: 1, justifyContent: 'center', borderRadius: radii.control},
  selected: {
    backgroundColor: colors.surface,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
});
