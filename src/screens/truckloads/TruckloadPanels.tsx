import {useMemo, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SettlementLine, Truckload} from '../../api/generated';
import {Amount} from '../../components/Amount';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {colors, type ColorName} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {useReport} from '../../hooks/useReport';
import {calculateLinesTotal} from '../../ledger/settlementLines';
import {ReportList} from '../common/ReportList';
import {getSignColor} from './getSignColor';
import {SettlementLineList} from './SettlementLineList';
import {SettlementLineSheet} from './SettlementLineSheet';
import {useIsDetailWide} from './useIsDetailWide';

const PANEL_NAMES = ['sales', 'lines'] as const;

type PanelName = (typeof PANEL_NAMES)[number];

interface Panel {
  title: string;
  total: {fen: number; color?: ColorName};
  content: JSX.Element;
}

interface PanelsProps {
  panels: Record<PanelName, Panel>;
}

/** The two parts of the net amount: linked sales and settlement lines. */
export function TruckloadPanels({
  truckload,
}: {
  truckload: Truckload;
}): JSX.Element {
  const {t} = useTranslation();
  const isWide = useIsDetailWide();
  const [editedLine, setEditedLine] = useState<SettlementLine | 'new' | null>(
    null,
  );
  const linesTotal = calculateLinesTotal(truckload);
  const panels = {
    sales: {
      title: t('truckloads.salesWithCount', {saleCount: truckload.saleCount}),
      total: {fen: truckload.salesTotal},
      content: <SalesList truckload={truckload} />,
    },
    lines: {
      title: t('truckloads.lines'),
      total: {fen: linesTotal, color: getSignColor(linesTotal)},
      content: (
        <SettlementLineList
          truckload={truckload}
          onAdd={() => setEditedLine('new')}
          onEdit={setEditedLine}
        />
      ),
    },
  };
  return (
    <>
      {isWide ? <PanelCards panels={panels} /> : <PanelTabs panels={panels} />}
      {editedLine && (
        <SettlementLineSheet
          truckload={truckload}
          line={editedLine === 'new' ? undefined : editedLine}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}

function SalesList({truckload}: {truckload: Truckload}): JSX.Element {
  const {t} = useTranslation();
  const filters = useMemo(() => ({truckload: truckload.id}), [truckload.id]);
  const report = useReport('sales', filters);
  // `saleCount` is known offline, but leaves out the void sales that the report lists.
  if (truckload.saleCount === 0 && report.rows.length === 0) {
    return (
      <EmptyState
        icon="cash-register"
        title={t('truckloads.noSales')}
        message={
          truckload.status === 'open' ? t('truckloads.noSalesHint') : undefined
        }
      />
    );
  }
  return (
    <ReportList
      report={report}
      hasBuyer
      hasOutstanding={false}
      emptyTitle={t('truckloads.noSales')}
    />
  );
}

function PanelCards({panels}: PanelsProps): JSX.Element {
  return (
    <View style={styles.cards}>
      {PANEL_NAMES.map(name => (
        <Card
          key={name}
          title={panels[name].title}
          headerAccessory={<Amount variant="title" {...panels[name].total} />}
          style={styles.panel}>
          {panels[name].content}
        </Card>
      ))}
    </View>
  );
}

/** Each tab shows its panel's total, so both totals stay in view. */
function PanelTabs({panels}: PanelsProps): JSX.Element {
  const [selectedName, setSelectedName] = useState<PanelName>('lines');
  return (
    <View style={styles.panel}>
      <View role="tablist" style={styles.tabs}>
        {PANEL_NAMES.map(name => {
          const isSelected = name === selectedName;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => setSelectedName(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}>
              <Text
                variant={isSelected ? 'captionBold' : 'caption'}
                color={isSelected ? 'brand' : 'textMuted'}
                align="center">
                {panels[name].title}
              </Text>
              <Amount variant="title" fitLength={12} {...panels[name].total} />
            </Touchable>
          );
        })}
      </View>
      {panels[selectedName].content}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {flex: 1, flexDirection: 'row', gap: spacing.lg, padding: spacing.lg},
  panel: {flex: 1, backgroundColor: colors.surface},
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  selectedTab: {borderColor: colors.accent},
});
