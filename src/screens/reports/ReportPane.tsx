import {useMemo, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../components/Button';
import {useLanguage} from '../../hooks/useLanguage';
import {useSpreadsheetExport} from '../../hooks/useSpreadsheetExport';
import {useToday} from '../../hooks/useToday';
import {ExportDialog} from '../common/ExportDialog';
import {FilterStrip} from './FilterStrip';
import {
  buildExportFileName,
  buildReportFilters,
  EMPTY_CRITERIA,
  hasCriteria,
  type ListTab,
  type ReportFilterProps,
} from './reportCriteria';
import {ReportResults} from './ReportResults';

interface ReportPaneProps extends ReportFilterProps {
  tab: ListTab;
}

export function ReportPane({
  tab,
  dates,
  criteria,
  onDatesChange,
  onCriteriaChange,
}: ReportPaneProps): JSX.Element {
  const {t} = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const filters = useMemo(
    () => buildReportFilters(dates, criteria, today),
    [dates, criteria, today],
  );
  const spreadsheetExport = useSpreadsheetExport({
    fileName: buildExportFileName(t(`reports.tabs.${tab}`), filters, today),
    download: (api, options) =>
      api.exportReport({
        path: {tab},
        query: {...filters, language},
        ...options,
      }),
  });

  function getEmptyActions(): ButtonProps[] {
    if (dates !== 'all') {
      return [
        {label: t('reports.showAllDates'), onPress: () => onDatesChange('all')},
      ];
    }
    if (hasCriteria(criteria)) {
      return [
        {
          label: t('reports.filters.clear'),
          onPress: () => onCriteriaChange(EMPTY_CRITERIA),
        },
      ];
    }
    return [];
  }

  return (
    <>
      <FilterStrip
        dates={dates}
        criteria={criteria}
        onDatesChange={onDatesChange}
        onCriteriaChange={onCriteriaChange}
        onExport={spreadsheetExport.start}
      />
      <ReportResults
        // New filters start at the top of the list, with nothing selected.
        key={JSON.stringify(filters)}
        tab={tab}
        filters={filters}
        emptyActions={getEmptyActions()}
      />
      <ExportDialog {...spreadsheetExport} />
    </>
  );
}
