import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type {JSX, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {ScreenFrame} from '../../components/ScreenFrame';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {sizes, spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import {useLedger} from '../../hooks/useLedger';
import type {SectionNavigation} from '../../navigation/types';
import {PrinterStatusPill} from '../printing/PrinterStatusPill';
import {SyncStatusPill} from './SyncStatusPill';

interface BusinessScreenProps {
  title: string;
  children: ReactNode;
}

/** The frame of every screen inside a business: its title, Back or the business name, and statuses. */
export function BusinessScreen({
  title,
  children,
}: BusinessScreenProps): JSX.Element {
  const navigation = useNavigation<SectionNavigation>();
  const route = useRoute();
  const isRoot = useNavigationState(
    state => state.routes[0]?.key === route.key,
  );
  const {isLandscape} = useLayout();
  return (
    <ScreenFrame
      title={title}
      onBack={isRoot ? undefined : () => navigation.goBack()}
      titleAccessory={isRoot && <BusinessSwitchButton />}
      actions={
        <>
          <SyncStatusPill />
          <PrinterStatusPill />
        </>
      }
      hasBottomInset={isLandscape}>
      {children}
    </ScreenFrame>
  );
}

function BusinessSwitchButton(): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const businessName = useLedger(({business}) => business.name);
  return (
    <Touchable
      aria-label={`${businessName}, ${t('common.switchBusiness')}`}
      onPress={() => navigation.navigate('BusinessSwitch')}
      style={styles.switchButton}>
      <Text color="onBrandMuted" numberOfLines={1} style={styles.businessName}>
        {businessName}
      </Text>
      <Icon name="chevron-down" size={20} color="onBrandMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switchButton: {
    flexShrink: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  businessName: {flexShrink: 1},
});
