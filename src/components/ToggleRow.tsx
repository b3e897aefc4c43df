import type {JSX, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../constants/colors';
import {radii, sizes, spacing} from '../constants/spacing';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ToggleRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  description?: string;
  icon?: IconName;
  isIconOnly?: boolean;
  disabled?: boolean;
  /** Shown before the switch, such as the amount that it applies. */
  accessory?: ReactNode;
  /** What a screen reader says for `accessory`. */
  valueText?: string;
  style?: StyleProp<ViewStyle>;
}

/** A switch whose whole row is the touch target, for wet hands. */
export function ToggleRow({
  label,
  isOn,
  onChange,
  description,
  icon,
  isIconOnly = false,
  disabled = false,
  accessory,
  valueText,
  style,
}: ToggleRowProps): JSX.Element {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityValue={{text: valueText}}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={[styles.row, style]}>
      {icon && <Icon name={icon} />}
      {!isIconOnly && (
        <View style={styles.labels}>
          <Text
            variant={description ? 'bodyBold' : 'body'}
            color={disabled ? 'textMuted' : 'text'}>
            {label}
          </Text>
          {description !== undefined && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </View>
      )}
      {accessory}
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          disabled && styles.trackDisabled,
        ]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  labels: {flex: 1},
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.success},
  trackDisabled: {opacity: 0.35},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
