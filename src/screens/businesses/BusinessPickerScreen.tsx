import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {ScreenFrame} from '../../components/ScreenFrame';
import {ScrollColumn} from '../../components/ScrollColumn';
import {spacing} from '../../constants/spacing';
import {useSession} from '../../hooks/useSession';
import {AccountSection} from '../settings/AccountSection';
import {BusinessList} from './BusinessList';
import {RemovalNotice} from './RemovalNotice';

export function BusinessPickerScreen({userId}: {userId: string}): JSX.Element {
  const {t} = useTranslation();
  const notice = useSession(state => state.notice);
  return (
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
        <Card style={styles.account}>
          <AccountSection userId={userId} />
        </Card>
      </ScrollColumn>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  account: {marginTop: spacing.md},
});
