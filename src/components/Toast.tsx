import type {JSX} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ToastMessage, {type ToastConfig} from 'react-native-toast-message';
import {colors} from '../constants/colors';
import {radii, sizes, spacing} from '../constants/spacing';
import {Icon} from './Icon';
import {Text} from './Text';

type ToastType = 'success' | 'error';

const VISIBILITY_MS = {success: 2_500, error: 5_000};

// On Android every frame of this runs in JavaScript, and the default spring lasts into the next sale.
const ANIMATION_CONFIG = {type: 'timing', duration: 150} as const;

const TOAST_CONFIG: ToastConfig = {
  success: ({text1}) => <ToastBody type="success" message={text1} />,
  error: ({text1}) => <ToastBody type="error" message={text1} />,
};

export function showToast(message: string, type: ToastType = 'success'): void {
  ToastMessage.show({
    type,
    text1: message,
    visibilityTime: VISIBILITY_MS[type],
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows toasts over the top bar. They let taps through, so the next sale can start at once. */
export function ToastHost(): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <ToastMessage
        config={TOAST_CONFIG}
        swipeable={false}
        animationConfig={ANIMATION_CONFIG}
        topOffset={insets.top + spacing.xs}
      />
    </View>
  );
}

function ToastBody({
  type,
  message,
}: {
  type: ToastType;
  message?: string;
}): JSX.Element | null {
  if (!message) {
    return null;
  }
  const isError = type === 'error';
  return (
    <View pointerEvents="none" style={styles.frame}>
      <View style={[styles.toast, isError && styles.error]}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color="onBrand"
        />
        <Text variant="bodyBold" color="onBrand" style={styles.message}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {maxWidth: '100%', paddingHorizontal: spacing.sm},
  toast: {
    minHeight: sizes.touchTarget,
    maxWidth: 640,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.success,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  error: {backgroundColor: colors.danger},
  message: {flexShrink: 1},
});
