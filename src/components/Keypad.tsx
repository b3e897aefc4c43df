import {memo, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../constants/colors';
import {sizes, spacing} from '../constants/spacing';
import type {KeypadKey} from '../utils/keypadInput';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const DIGIT_COLUMNS: KeypadKey[][] = [
  ['7', '4', '1', '0'],
  ['8', '5', '2', '00'],
  ['9', '6', '3', '.'],
];

interface KeypadProps {
  keyHeight: number;
  onKeyPress(key: KeypadKey): void;
  /** The label of the tall key, such as Next. Without it, Backspace and Clear fill the column. */
  actionLabel?: string;
  onActionPress?(): void;
}

export const Keypad = memo(function KeypadView({
  keyHeight,
  onKeyPress,
  actionLabel,
  onActionPress,
}: KeypadProps): JSX.Element {
  const {t} = useTranslation();
  const gapStyle = {
    gap: keyHeight > sizes.touchTarget ? spacing.sm : spacing.xs,
  };
  const keyStyle = [styles.key, {height: keyHeight}];
  return (
    <View style={[styles.keypad, gapStyle]}>
      {DIGIT_COLUMNS.map(keys => (
        <View key={keys[0]} style={[styles.column, gapStyle]}>
          {keys.map(key => (
            <Touchable
              key={key}
              onPress={() => onKeyPress(key)}
              style={keyStyle}
              pressedStyle={styles.pressedKey}>
              <Text variant="key">{key}</Text>
            </Touchable>
          ))}
        </View>
      ))}
      <View style={[styles.column, gapStyle]}>
        <Touchable
          aria-label={t('common.keypad.backspace')}
          onPress={() => onKeyPress('backspace')}
          style={[keyStyle, styles.editKey, !actionLabel && styles.tallKey]}
          pressedStyle={styles.pressedKey}>
          <Icon name="backspace-outline" size={24} color="brand" />
        </Touchable>
        <Touchable
          onPress={() => onKeyPress('clear')}
          style={[keyStyle, styles.editKey, !actionLabel && styles.tallKey]}
          pressedStyle={styles.pressedKey}>
          <Text variant="bodyBold" color="brand">
            {t('common.keypad.clear')}
          </Text>
        </Touchable>
        {actionLabel !== undefined && (
          <Touchable
            onPress={onActionPress}
            style={[styles.key, styles.actionKey, styles.tallKey]}>
            <Text variant="bodyBold" color="onBrand" align="center">
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: {flexDirection: 'row'},
  column: {flex: 1},
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.brandBorder,
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
  pressedKey: {backgroundColor: colors.brandBorder},
  editKey: {backgroundColor: colors.brandTint},
  actionKey: {
    paddingHorizontal: spacing.xs,
    borderColor: colors.brand,
    backgroundColor: colors.brand,
  },
  tallKey: {flexGrow: 1},
});
