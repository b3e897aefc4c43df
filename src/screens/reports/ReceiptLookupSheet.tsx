import {useNavigation} from '@react-navigation/native';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../components/Amount';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {
  useReceiptLookup,
  type ReceiptMatch,
} from '../../hooks/useReceiptLookup';
import {useIsOnline} from '../../hooks/useSyncStatus';
import {useTextField} from '../../hooks/useTextField';
import type {SectionNavigation} from '../../navigation/types';
import {formatDateTime} from '../../utils/dates';
import {formatReceiptNo} from '../../utils/recordText';
import {getRecordRowData} from '../common/recordRowData';

/** Opens a single match at once. A provisional number can repeat after a reinstall. */
export function ReceiptLookupSheet({onClose}: {onClose(): void}): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const isOnline = useIsOnline();
  const receiptNo = useTextField('', {
    maxLength: MAX_NAME_LENGTH,
    isRequired: true,
  });
  const lookup = useReceiptLookup();
  const errorMessage = useErrorMessage(lookup.error);
  const matches =
    lookup.variables === receiptNo.value ? lookup.data : undefined;

  function openRecord({id}: ReceiptMatch): void {
    onClose();
    navigation.push('RecordDetail', {recordId: id});
  }

  function openSingleMatch([match, ...otherMatches]: ReceiptMatch[]): void {
    if (match && otherMatches.length === 0) {
      openRecord(match);
    }
  }

  function handleSubmit(): void {
    if (receiptNo.validate()) {
      lookup.mutate(receiptNo.value, {onSuccess: openSingleMatch});
    }
  }

  function renderMatch(match: ReceiptMatch): JSX.Element {
    const {description, amount} = getRecordRowData(match, t);
    return (
      <ListRow
        key={match.id}
        title={description}
        subtitle={`${formatReceiptNo(match)} · ${formatDateTime(match.createdAt)}`}
        trailing={<Amount fen={amount} />}
        onPress={() => openRecord(match)}
      />
    );
  }

  return (
    <Sheet title={t('reports.lookup.title')} onClose={onClose}>
      <TextField
        label={t('reports.lookup.number')}
        hint={t('reports.lookup.hint')}
        placeholder={t('reports.lookup.placeholder')}
        icon="magnify"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="search"
        onSubmitEditing={handleSubmit}
        {...receiptNo.inputProps}
      />
      {matches?.length === 0 && (
        <Notice
          tone="warning"
          message={t(
            isOnline
              ? 'reports.lookup.notFound'
              : 'reports.lookup.notFoundOffline',
          )}
        />
      )}
      {matches && matches.length > 1 && <Card>{matches.map(renderMatch)}</Card>}
      {errorMessage !== undefined && (
        <Notice tone="danger" message={errorMessage} />
      )}
      <Button
        label={t('reports.lookup.find')}
        variant="primary"
        isLoading={lookup.isPending}
        onPress={handleSubmit}
      />
    </Sheet>
  );
}
