import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {Skeleton} from '../../components/Skeleton';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import type {ReportQuery} from '../../hooks/useReport';
import {useIsOnline} from '../../hooks/useSyncStatus';
import {QueryFallback} from './QueryFallback';
import {RecordList, type RecordListProps} from './RecordList';

interface ReportListProps extends Pick<
  RecordListProps,
  'hasBuyer' | 'hasOutstanding' | 'selection'
> {
  report: ReportQuery;
  emptyTitle: string;
  emptyMessage?: string;
  emptyActions?: ButtonProps[];
  /** Replaces the default text of the offline banner. */
  offlineMessage?: string;
}

/** The rows of `useReport`, with paging and the loading, empty, error and offline states. */
export function ReportList({
  report,
  emptyTitle,
  emptyMessage,
  emptyActions,
  offlineMessage,
  ...listProps
}: ReportListProps): JSX.Element {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const errorMessage = useErrorMessage(report.error);
  const hasContent = report.totals !== null || report.rows.length > 0;
  const isLoadingMore =
    isOnline && !errorMessage && (report.hasNextPage || report.isLoading);
  return (
    <>
      {hasContent && !isOnline && (
        <Notice
          isBanner
          tone="warning"
          icon="cloud-off-outline"
          message={offlineMessage ?? t('common.offlineNotice')}
        />
      )}
      {hasContent && isOnline && errorMessage !== undefined && (
        <Notice
          isBanner
          tone="danger"
          message={errorMessage}
          action={{label: t('common.retry'), onPress: report.reload}}
        />
      )}
      <RecordList
        {...listProps}
        items={report.rows}
        onEndReached={report.loadNextPage}
        footer={isLoadingMore ? <Skeleton rowCount={2} /> : null}
        emptyState={
          report.totals ? (
            <EmptyState
              icon="text-box-search-outline"
              title={emptyTitle}
              message={emptyMessage}
actions={emptyActions}
            />
          ) : (
            <QueryFallback error={report.error} onRetry={report.reload} />
          )
        }
      />
    </>
  );
}
