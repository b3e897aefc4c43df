import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {ScreenFrame} from '../../components/ScreenFrame';
import {ScrollColumn} from '../../components/ScrollColumn';
import {colors} from '../../constants/colors';
import {useLayout} from '../../hooks/useLayout';
import {useSession} from '../../hooks/useSession';
import {AccountSection} from '../settings/AccountSection';
import {BrandPanel} from '../signIn/BrandPanel';
import {BusinessList} from './BusinessList';
import {RemovalNotice} from './RemovalNotice';

export function BusinessPickerScreen({userId}: {userId: string}): JSX.Element {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const notice = useSession(state => state.notice);
  return (
    <View style={styles.screen}>
      {isLandscape && <BrandPanel />}
      <ScreenFrame title={t('businesses.title')}>
        <ScrollColumn maxWidth={600}>
          {notice?.type === 'removed' && (
            <RemovalNotice
              userId={userId}
              businessId={notice.businessId}
              businessName={notice.businessName}
            />
          )}
          <BusinessList userId={userId} />
          <Card style={isLandscape && styles.bottomCard}>
            <AccountSection userId={userId} />
          </Card>
        </ScrollColumn>
      </ScreenFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, flexDirection: 'row', backgroundColor: colors.brandDark},
  bottomCard: {marginTop: 'auto'},
});
