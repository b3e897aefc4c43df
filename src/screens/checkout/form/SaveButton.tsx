import type {JSX} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {sizes, spacing} from '../../../constants/spacing';
import {useLayout} from '../../../hooks/useLayout';

interface SaveButtonProps {
  label: string;
  /** Disables the button and replaces its label. */
  disabledReason: string | undefined;
  onPress(): void;
}

export function SaveButton({
  label,
  disabledReason,
  onPress,
}: SaveButtonProps): JSX.Element {
  const {isShort} = useLayout();
  return (
    <Button
      label={disabledReason ?? label}
      variant="commit"
      isLarge
      disabled={disabledReason !== undefined}
      onPress={onPress}
      style={[styles.button, isShort && styles.shortButton]}
    />
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs},
  shortButton: {minHeight: sizes.touchTarget},
});
