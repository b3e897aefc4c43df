import type {JSX} from 'react';
import type {ButtonProps} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Skeleton} from '../../components/Skeleton';
import type {ReportQuery} from '../../hooks/useReport';
import {useIsOnline} from '../../hooks/useSyncStatus';
import {QueryFallback} from './QueryFallback';
import {RecordList, type RecordListProps} from './RecordList';
import {StaleDataBanner} from './StaleDataBanner';

interface ReportListProps extends Pick<
  RecordListProps,
  'hasBuyer' | 'hasOutstanding' | 'selection'
> {
  report: ReportQuery;
  emptyTitle: string;
  emptyActions?: ButtonProps[];
  /** Replaces the default text of the offline banner. */
  offlineMessage?: string;
}

/** The rows of `useReport`, with paging and the loading, empty, error and offline states. */
export function ReportList({
  report,
  emptyTitle,
  emptyActions,
  offlineMessage,
  ...listProps
}: ReportListProps): JSX.Element {
  const isOnline = useIsOnline();
  const hasContent = report.totals !== null || report.rows.length > 0;
  const isLoadingMore =
    isOnline && !report.error && (report.hasNextPage || report.isLoading);
  return (
    <>
      {hasContent && (
        <StaleDataBanner
          error={report.error}
          offlineMessage={offlineMessage}
          onRetry={report.reload}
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
