import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Strip} from '../../components/Strip';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useLanguage} from '../../hooks/useLanguage';
import {useLayout} from '../../hooks/useLayout';
import {useToday} from '../../hooks/useToday';
import {describeDateSelection, resolveDateRange} from '../../utils/dateRanges';
import {describeDay} from '../../utils/describeDay';
import {FilterCell} from './FilterCell';
import {FilterSheet, type FilterSheetName} from './FilterSheet';
import {EMPTY_CRITERIA, type ReportFilterProps} from './reportCriteria';
import {useCriterionFields} from './useCriterionFields';

const MIN_WIDTH_FOR_ACTION_LABELS = 1180;

interface FilterStripProps extends ReportFilterProps {
  onExport(): void;
}

export function FilterStrip({
  onExport,
  ...filterProps
}: FilterStripProps): JSX.Element {
  const {dates, criteria, onCriteriaChange} = filterProps;
  const {t} = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const {width, isPhone, isLandscape} = useLayout();
  const exportDisabledReason = useDisabledReason('connection');
  const [sheetName, setSheetName] = useState<FilterSheetName | null>(null);
  const fields = useCriterionFields(criteria);
  const activeValues = fields
    .filter(field => field.isActive)
    .map(field => field.value);
  const isIconOnly = width < MIN_WIDTH_FOR_ACTION_LABELS;
  const {from, to} = resolveDateRange(dates, today);
  const clearAction = {
    label: t('reports.filters.clear'),
    onPress: () => onCriteriaChange(EMPTY_CRITERIA),
  };

  return (
    <>
      <Strip style={styles.strip}>
        <FilterCell
          label={t('common.dates.range')}
          value={
            from && from === to
              ? describeDay(from, today, language, t)
              : describeDateSelection(dates, t)
          }
          icon="calendar-outline"
          onPress={() => setSheetName('dates')}
        />
        {isPhone ? (
          <Button
            label={t('reports.filters.title')}
            icon="filter-outline"
            isIconOnly
            variant="plain"
            onPress={() => setSheetName('criteria')}
          />
        ) : (
          fields.map(({name, icon, ...field}) => (
            <FilterCell
              key={name}
              {...field}
              icon={isLandscape ? icon : undefined}
              onPress={() => setSheetName(name)}
            />
          ))
        )}
        {!isPhone && activeValues.length > 0 && (
          <Button
            {...clearAction}
            icon="filter-remove-outline"
            isIconOnly={isIconOnly}
            variant="plain"
          />
        )}
        <Button
          label={t('reports.lookup.title')}
          icon="magnify"
          isIconOnly={isIconOnly}
          variant="plain"
          onPress={() => setSheetName('lookup')}
        />
        <Button
          label={t('common.export')}
          icon="share-variant-outline"
          isIconOnly={isIconOnly}
          variant="plain"
          disabled={exportDisabledReason !== undefined}
          accessibilityHint={exportDisabledReason}
          onPress={onExport}
          style={styles.exportButton}
        />
      </Strip>
      {isPhone && activeValues.length > 0 && (
        <Notice
          isBanner
          tone="warning"
          icon="filter"
          message={activeValues.join(' · ')}
          action={clearAction}
        />
      )}
      {sheetName && (
        <FilterSheet
          {...filterProps}
          name={sheetName}
          onOpen={setSheetName}
          onClose={() => setSheetName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {gap: 0, paddingHorizontal: 0, paddingVertical: 0},
  exportButton: {borderRadius: 0},
});
