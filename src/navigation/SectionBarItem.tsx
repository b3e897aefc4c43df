import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {colors} from '../constants/colors';
import {radii} from '../constants/spacing';
import {useLayout} from '../hooks/useLayout';
import type {SectionTabsParamList} from './types';

const SECTION_ICONS: Record<keyof SectionTabsParamList, IconName> = {
  checkout: 'cash-register',
  buyers: 'account-multiple-outline',
  truckloads: 'truck-outline',
  reports: 'chart-box-outline',
  settings: 'cog-outline',
};

const RAIL_COLORS = {
  selected: 'accent',
  unselected: 'onBrandMuted',
  indicator: 'brandRaised',
} as const;
const BOTTOM_BAR_COLORS = {
  selected: 'brand',
  unselected: 'textMuted',
  indicator: 'brandTint',
} as const;

interface SectionBarItemProps {
  section: keyof SectionTabsParamList;
  isSelected: boolean;
  badgeCount: number;
  onPress(): void;
}

export function SectionBarItem({
  section,
  isSelected,
  badgeCount,
  onPress,
}: SectionBarItemProps): JSX.Element {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const palette = isLandscape ? RAIL_COLORS : BOTTOM_BAR_COLORS;
  const color = isSelected ? palette.selected : palette.unselected;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isLandscape ? styles.railItem : styles.bottomItem]}>
      <View
        style={[
          styles.iconArea,
          isSelected && {backgroundColor: colors[palette.indicator]},
        ]}>
        <Icon name={SECTION_ICONS[section]} size={24} color={color} />
      </View>
      <Text
        variant="caption"
        color={color}
        allowFontScaling={false}
        style={styles.label}>
        {t(`common.sections.${section}`)}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="captionBold"
            color="onBrand"
            align="center"
            allowFontScaling={false}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {alignItems: 'center', justifyContent: 'center'},
  railItem: {height: 64, gap: 2, borderRadius: radii.card},
  bottomItem: {flex: 1, height: 60},
  iconArea: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  // "Truckloads" must fit a fifth of a 360-point screen.
  label: {fontSize: 13, fontWeight: '500'},
  badge: {
    position: 'absolute',
    top: 2,
    left: '56%',
    minWidth: 20,
    paddingHorizontal: 5,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
});
