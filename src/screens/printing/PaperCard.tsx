import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Field} from '../../components/Field';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ToggleRow} from '../../components/ToggleRow';
import {usePrintState} from '../../hooks/usePrinting';
import {useUpdatePrintSettings} from './useUpdatePrintSettings';

const COLUMN_COUNTS = {narrow: 32, wide: 48, reducedWide: 42} as const;

const WIDTH_SEGMENTS = [
  {value: COLUMN_COUNTS.narrow, label: '58 mm'},
  {value: COLUMN_COUNTS.wide, label: '80 mm'},
];

const COPY_COUNTS = [1, 2, 3];

export function PaperCard(): JSX.Element {
  const {t} = useTranslation();
  const {columnCount, copies} = usePrintState(state => state.settings);
  const updateSettings = useUpdatePrintSettings();
  const isWide = columnCount !== COLUMN_COUNTS.narrow;
  return (
    <Card title={t('printing.paper.title')} isPadded>
      <Field label={t('printing.paper.width')}>
        <SegmentedControl
          label={t('printing.paper.width')}
          segments={WIDTH_SEGMENTS}
          value={isWide ? COLUMN_COUNTS.wide : COLUMN_COUNTS.narrow}
          onChange={value => updateSettings({columnCount: value})}
        />
      </Field>
      {isWide && (
        <ToggleRow
          label={t('printing.paper.reducedColumns')}
          description={t('printing.paper.reducedColumnsHint')}
          isOn={columnCount === COLUMN_COUNTS.reducedWide}
          onChange={isOn =>
            updateSettings({
              columnCount: isOn
                ? COLUMN_COUNTS.reducedWide
                : COLUMN_COUNTS.wide,
            })
          }
        />
      )}
      <Field label={t('printing.paper.copies')}>
        <SegmentedControl
          label={t('printing.paper.copies')}
          segments={COPY_COUNTS.map(count => ({
            value: count,
            label: t('printing.paper.copyCount', {count}),
          }))}
          value={copies}
          onChange={value => updateSettings({copies: value})}
        />
      </Field>
    </Card>
  );
}
