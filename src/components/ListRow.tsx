import type {JSX, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, type ColorName} from '../constants/colors';
import {sizes, spacing} from '../constants/spacing';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isSelected?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

/** A white two-line row, usually with its amount on the right. */
export function ListRow({
  title,
  subtitle,
  titleColor = 'text',
  leading,
  trailing,
  isSelected = false,
  disabled = false,
  onPress,
}: ListRowProps): JSX.Element {
  const style = [styles.row, isSelected && styles.selected];
  const content = (
    <>
      {leading}
      <View style={styles.lines}>
        <Text
          variant="rowTitle"
          color={disabled ? 'textMuted' : titleColor}
          numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={style}
      pressedStyle={styles.pressed}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {backgroundColor: colors.accentTint},
  pressed: {backgroundColor: colors.brandTint},
  lines: {flex: 1},
});
