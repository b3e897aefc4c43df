import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/errors';
import {EmptyState} from '../../components/EmptyState';
import {useRecordDetail} from '../../hooks/useRecordDetail';
import type {SectionScreenProps} from '../../navigation/types';
import {formatReceiptNo} from '../../utils/recordText';
import {BusinessScreen} from '../common/BusinessScreen';
import {RecordContent} from './RecordContent';
import {RecordFallback} from './RecordFallback';

export function RecordDetailScreen({
  route,
  navigation,
}: SectionScreenProps<'RecordDetail'>): JSX.Element {
  const {t} = useTranslation();
  const {recordId} = route.params;
  const {record, links, isInReview, query} = useRecordDetail(recordId);

  function renderBody(): JSX.Element {
    if (isInReview) {
      return (
        <EmptyState
          icon="clipboard-alert-outline"
          tone="warning"
          title={t('records.inReview.title')}
          message={t('records.inReview.message')}
          actions={[
            {
              label: t('records.inReview.open'),
              onPress: () => navigation.navigate('OwnerReview'),
            },
          ]}
        />
      );
    }
    if (hasErrorCode(query.error, 'not_found')) {
      return (
        <EmptyState
          icon="text-box-remove-outline"
          title={t('records.missingTitle')}
          message={t('records.missingMessage')}
        />
      );
    }
    return record ? (
      <RecordContent
        key={recordId}
        record={record}
        links={links}
        query={query}
      />
    ) : (
      <RecordFallback recordId={recordId} query={query} />
    );
  }

  return (
    <BusinessScreen
      title={record ? formatReceiptNo(record) : t('records.title')}>
      {renderBody()}
    </BusinessScreen>
  );
}
