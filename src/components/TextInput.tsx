import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useState,
  type JSX,
  type ReactNode,
} from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  View,
  type StyleProp,
  type TextInputProps as NativeTextInputProps,
  type ViewStyle,
} from 'react-native';
import {colors} from '../constants/colors';
import {radii, sizes, spacing} from '../constants/spacing';
import {FONT_FAMILY, MAX_FONT_SCALE, typography} from '../constants/typography';
import {Icon, type IconName} from './Icon';
import {useTypedText} from './useTypedText';

/** A sheet rises above the keyboard only for its own kind of input. */
export const IsInSheetContext = createContext(false);

// maxLength is left out because it breaks pinyin composition; forms validate on submit.
export interface TextInputProps extends Omit<
  NativeTextInputProps,
  'maxLength'
> {
  icon?: IconName;
  accessory?: ReactNode;
  isInvalid?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
}

export function TextInput({
  icon,
  accessory,
  isInvalid = false,
  frameStyle,
  style,
  onFocus,
  onBlur,
  value,
  onChangeText,
  ...props
}: TextInputProps): JSX.Element {
  const isInSheet = useContext(IsInSheetContext);
  const Input = isInSheet ? BottomSheetTextInput : NativeTextInput;
  const [isFocused, setIsFocused] = useState(false);
  // A sheet's portal delivers `value` one commit late. React Native would write that outdated
  // text back on every key, which ends pinyin composition.
  const {text, setTypedText} = useTypedText(value);
  return (
    <View
      style={[
        styles.frame,
        frameStyle,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        props.editable === false && styles.readOnly,
      ]}>
      {icon && <Icon name={icon} color="textMuted" />}
      <Input
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        disableFullscreenUI
        value={isInSheet ? text : value}
        onChangeText={typedText => {
          setTypedText(typedText);
          onChangeText?.(typedText);
        }}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          Boolean(accessory) && styles.inputBeforeAccessory,
          props.multiline && styles.multiline,
          style,
        ]}
        {...props}
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}`},
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  readOnly: {borderColor: colors.divider, backgroundColor: colors.background},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.sm,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontSize: typography.body.fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputBeforeAccessory: {paddingRight: 0},
  multiline: {
    minHeight: 72,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
