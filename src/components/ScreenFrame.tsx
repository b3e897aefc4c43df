import type {JSX, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../constants/colors';
import {sizes, spacing} from '../constants/spacing';
import {useLayout} from '../hooks/useLayout';
import {Button} from './Button';
import {Text} from './Text';

interface ScreenFrameProps {
  title: string;
  onBack?(): void;
  /** Shown right after the title. */
  titleAccessory?: ReactNode;
  /** Shown at the right end of the top bar. */
  actions?: ReactNode;
  /** False if a tab bar below the screen already covers the bottom safe area. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

/** The navy top bar, and a body that avoids the safe areas and the keyboard. */
export function ScreenFrame({
  title,
  onBack,
  titleAccessory,
  actions,
  hasBottomInset = true,
  children,
}: ScreenFrameProps): JSX.Element {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const insets = useSafeAreaInsets();
  const topBarInsets = {
    minHeight: sizes.topBar + insets.top,
    paddingTop: insets.top,
    paddingLeft: onBack ? spacing.xs : spacing.lg,
    paddingRight: spacing.md + insets.right,
  };
  const bodyInsets = {
    marginRight: insets.right,
    marginBottom: hasBottomInset ? insets.bottom : 0,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, isLandscape && styles.landscapeScreen]}>
      <View style={[styles.topBar, topBarInsets]}>
        <View style={styles.titles}>
          {onBack && (
            <Button
              label={t('common.back')}
              icon="arrow-left"
              isIconOnly
              variant="inversePlain"
              onPress={onBack}
            />
          )}
          <Text
            role="heading"
            variant="title"
            color="onBrand"
            numberOfLines={1}
            style={titleAccessory ? styles.fixedTitle : styles.title}>
            {title}
          </Text>
          {titleAccessory}
        </View>
        {actions}
      </View>
      <View style={[styles.body, bodyInsets]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  // Navy safe areas continue the top bar and any total bar, whatever the color of each pane.
  landscapeScreen: {backgroundColor: colors.brand},
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.brand,
  },
  titles: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  title: {flexShrink: 1},
  fixedTitle: {flexShrink: 0},
  body: {flex: 1, backgroundColor: colors.background},
});
