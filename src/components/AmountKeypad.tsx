import type {JSX, ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../constants/spacing';
import {useLayout} from '../hooks/useLayout';
import {formatTypedYuan} from '../ledger/money';
import type {KeypadKey} from '../utils/keypadInput';
import {Keypad} from './Keypad';
import {NumberField} from './NumberField';
import {Text} from './Text';

const PHONE_KEY_HEIGHT = 56;
const TABLET_KEY_HEIGHT = 64;

export interface AmountKeypadProps {
  label: string;
  /** Unsigned yuan, as typed so far. */
  text: string;
  /** Shown before the currency symbol. */
  sign?: string;
  error?: string;
  /** Ignores touches, those on `children` included, while a request is under way. */
  isLocked?: boolean;
  onKeyPress(key: KeypadKey): void;
  /** The label of the tall key, such as All. */
  actionLabel?: string;
  onActionPress?(): void;
  /** Shown between the amount and the keys, such as the payment method. */
  children?: ReactNode;
}

/** A sheet's one amount, above the keypad that types it. */
export function AmountKeypad({
  label,
  text,
  sign = '',
  error,
  isLocked = false,
  children,
  ...keypadProps
}: AmountKeypadProps): JSX.Element {
  const {isPhone, isShort} = useLayout();
  const fullKeyHeight = isPhone ? PHONE_KEY_HEIGHT : TABLET_KEY_HEIGHT;
  return (
    <View
      pointerEvents={isLocked ? 'none' : 'auto'}
      aria-disabled={isLocked}
      style={[styles.column, isLocked && styles.locked]}>
      <View style={styles.field}>
        <NumberField
          label={label}
          text={text && `${sign}${formatTypedYuan(text)}`}
          placeholder={`${sign}${formatTypedYuan('0')}`}
          isLarge
          isFocused
          isInvalid={error !== undefined}
          fitLength={10}
          onPress={() => Keyboard.dismiss()}
        />
        {error !== undefined && (
          <Text role="alert" variant="caption" color="danger">
            {error}
          </Text>
        )}
      </View>
      {children}
      <Keypad
        keyHeight={isShort ? sizes.touchTarget : fullKeyHeight}
        {...keypadProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: spacing.sm},
  locked: {opacity: 0.6},
  field: {gap: spacing.xs},
});
