import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/spacing';
import {useSession} from '../../hooks/useSession';
import {formatPhone} from '../../utils/text';
import {LanguageSwitch} from '../common/LanguageSwitch';
import {SignOutDialog} from './SignOutDialog';

/** What belongs to the user and not to a business: the language, the account and Sign out. */
export function AccountSection({userId}: {userId: string}): JSX.Element {
  const {t} = useTranslation();
  const contact = useSession(({session}) => session?.user.contact ?? '');
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <>
      <View style={styles.section}>
        <DetailRow label={t('common.language')}>
          <LanguageSwitch />
        </DetailRow>
        <View style={styles.account}>
          <View style={styles.contact}>
            <Text variant="caption" color="textMuted">
              {t('settings.signedInAs')}
            </Text>
            <Text variant="bodyBold" numberOfLines={1}>
              {formatPhone(contact)}
            </Text>
          </View>
          <Button
            label={t('settings.signOut.action')}
            variant="dangerOutline"
            onPress={() => setIsSigningOut(true)}
          />
        </View>
      </View>
      {isSigningOut && (
        <SignOutDialog userId={userId} onClose={() => setIsSigningOut(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  account: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  contact: {flex: 1},
});
