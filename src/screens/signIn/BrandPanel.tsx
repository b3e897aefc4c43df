import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Logo} from '../../components/Logo';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';

const FEATURES = [
  {icon: 'gesture-tap', labelKey: 'signIn.features.speed'},
  {icon: 'cloud-off-outline', labelKey: 'signIn.features.offline'},
  {icon: 'printer-outline', labelKey: 'signIn.features.receipts'},
] as const;

export function BrandPanel(): JSX.Element {
  const {t} = useTranslation();
  const {isPhone, isLandscape} = useLayout();
  return (
    <View
      style={[
        styles.panel,
        !isPhone && styles.tabletPanel,
        isLandscape && styles.half,
      ]}>
      <Logo size={isPhone ? 64 : 112} />
      <Text variant="total" color="onBrand">
        {t('common.appName')}
      </Text>
      <Text color="onBrandMuted" align="center">
        {t('signIn.tagline')}
      </Text>
      {!isPhone && (
        <View style={styles.features}>
          {FEATURES.map(({icon, labelKey}) => (
            <View key={icon} style={styles.feature}>
              <Icon name={icon} color="accent" />
              <Text color="onBrand">{t(labelKey)}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  tabletPanel: {paddingVertical: 64},
  half: {flex: 1},
  features: {gap: spacing.lg, marginTop: 36},
  feature: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
