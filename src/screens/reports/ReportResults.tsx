import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useReport} from '../../hooks/useReport';
import type {ReportFilters} from '../../ledger/localReport';
import {ReportList} from '../common/ReportList';
import type {ListTab} from './reportCriteria';
import {SelectionBar} from './SelectionBar';
import {TotalsPanel} from './TotalsPanel';
import {useRowSelection} from './useRowSelection';

interface ReportResultsProps {
  tab: ListTab;
  filters: ReportFilters;
  emptyActions: ButtonProps[];
}

export function ReportResults({
  tab,
  filters,
  emptyActions,
}: ReportResultsProps): JSX.Element {
  const {t} = useTranslation();
  const report = useReport(tab, filters);
  const selection = useRowSelection(report.rows);
  const hasOpenSales = tab === 'sales' || tab === 'unpaid';
  return (
    <>
      <TotalsPanel tab={tab} totals={report.totals} />
      {report.omitsRepayments && (
        <Notice
          isBanner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('reports.omitsRepayments')}
        />
      )}
      <ReportList
        report={report}
        hasBuyer
        hasOutstanding={hasOpenSales}
        selection={hasOpenSales ? selection : undefined}
        emptyTitle={t('reports.empty')}
        emptyActions={emptyActions}
        offlineMessage={t('reports.offlineNotice')}
      />
      {hasOpenSales && <SelectionBar report={report} selection={selection} />}
    </>
  );
}
