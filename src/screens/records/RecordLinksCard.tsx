import {useNavigation} from '@react-navigation/native';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RecordType} from '../../api/generated';
import {Amount} from '../../components/Amount';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {RecordStatusBadge} from '../../components/RecordStatusBadge';
import {Text} from '../../components/Text';
import {formatMoney} from '../../ledger/money';
import type {RecordLink} from '../../ledger/recordLinks';
import type {SectionNavigation} from '../../navigation/types';
import {formatDateTime} from '../../utils/dates';
import {formatReceiptNo} from '../../utils/recordText';

interface RecordLinksCardProps {
  recordType: RecordType;
  links: RecordLink[];
}

export function RecordLinksCard({
  recordType,
  links,
}: RecordLinksCardProps): JSX.Element | null {
  const {t} = useTranslation();
  if (
    links.length === 0 ||
    recordType === 'deposit' ||
    recordType === 'deposit_refund'
  ) {
    return null;
  }
  return (
    <Card title={t(`records.links.${recordType}`)}>
      {links.map(link => (
        <LinkRow key={link.id} link={link} />
      ))}
    </Card>
  );
}

function LinkRow({link}: {link: RecordLink}): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  return (
    <ListRow
      title={`${t(`terms.recordType.${link.type}`)} ${formatReceiptNo(link)}`}
      subtitle={link.createdAt && formatDateTime(link.createdAt)}
      onPress={() => navigation.push('RecordDetail', {recordId: link.id})}
      trailing={
        <>
          <View style={styles.amounts}>
            <Amount
              fen={link.amount}
              hasSymbol={false}
              color={link.voided ? 'textMuted' : 'text'}
            />
            {link.writeOff > 0 && (
              <Text variant="caption" color="warning">
                {t('terms.writeOff')} {formatMoney(link.writeOff)}
              </Text>
            )}
            {link.voided && <RecordStatusBadge status="void" />}
          </View>
          <Icon name="chevron-right" color="textMuted" />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  amounts: {alignItems: 'flex-end'},
});
