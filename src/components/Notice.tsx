import type {JSX} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, tones, type Tone} from '../constants/colors';
import {radii, spacing} from '../constants/spacing';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  brand: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: ButtonProps;
  /** A banner spans its pane from edge to edge. */
  isBanner?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone,
  message,
  icon,
  action,
  isBanner = false,
  style,
}: NoticeProps): JSX.Element {
  const {text, fill, border} = tones[tone];
  const palette = {backgroundColor: colors[fill], borderColor: colors[border]};
  return (
    <View
      style={[
        styles.notice,
        isBanner ? styles.banner : styles.box,
        palette,
        style,
      ]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={text} />
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        variant="caption"
        color={text}
        style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  box: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  banner: {paddingHorizontal: spacing.lg, borderBottomWidth: 1},
  message: {flex: 1, paddingVertical: 10},
  action: {paddingHorizontal: spacing.sm},
});
