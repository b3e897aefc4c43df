import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {PeriodTotals} from '../../api/generated';
import {AmountList} from '../../components/AmountList';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import type {CountedCash} from '../../hooks/useCountedCash';
import {CashCountSheet} from './CashCountSheet';
import {listCashRows} from './summaryRows';

interface CashCardProps {
  totals: PeriodTotals;
  countedCash: CountedCash;
}

export function CashCard({totals, countedCash}: CashCardProps): JSX.Element {
  const {t} = useTranslation();
  const [isCounting, setIsCounting] = useState(false);
  const isCounted = countedCash.amount !== null;
  return (
    <Card title={t('dailySummary.cash.title')} isPadded>
      <AmountList rows={listCashRows(totals, countedCash.amount, t)} />
      {!isCounted && (
        <DetailRow label={t('dailySummary.cash.counted')}>
          {t('dailySummary.cash.notCounted')}
        </DetailRow>
      )}
      <Button
        label={t(
          isCounted ? 'dailySummary.cash.recount' : 'dailySummary.cash.count',
        )}
        icon="cash-multiple"
        variant={isCounted ? 'secondary' : 'primary'}
        onPress={() => setIsCounting(true)}
      />
      {isCounting && (
        <CashCountSheet
          expectedCash={totals.expectedCash}
          countedCash={countedCash}
          onClose={() => setIsCounting(false)}
        />
      )}
    </Card>
  );
}
