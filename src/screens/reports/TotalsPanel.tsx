import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View, type ViewStyle} from 'react-native';
import type {ReportTotals} from '../../api/generated';
import {Amount} from '../../components/Amount';
import {Button} from '../../components/Button';
import {StatCard} from '../../components/StatCard';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import type {ListTab} from './reportCriteria';
import {buildReportFigures, type Figure} from './reportFigures';

interface TotalsPanelProps {
  tab: ListTab;
  totals: ReportTotals | null;
}

/** The totals of the whole filter. A phone shows the breakdown on request. */
export function TotalsPanel({tab, totals}: TotalsPanelProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone, isLandscape, isShort} = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const {total, result, breakdown} = buildReportFigures(
    tab,
    totals ?? undefined,
    t,
  );
  const breakdownCells = breakdown.map(figure => (
    <FigureCell
      key={figure.label}
      {...figure}
      style={isPhone ? styles.gridCell : styles.growingCell}
    />
  ));

  if (isPhone) {
    return (
      <View style={styles.phonePanel}>
        <View style={styles.phoneHeadline}>
          <View style={[styles.cells, styles.fill]}>
            <FigureCell {...total} isHeadline style={styles.growingCell} />
            <FigureCell {...result} isHeadline style={styles.growingCell} />
          </View>
          <Button
            label={t('reports.totals.breakdown')}
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            isIconOnly
            variant="plain"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
        {isExpanded && <View style={styles.cells}>{breakdownCells}</View>}
      </View>
    );
  }
  const landscapeStyle = isShort ? styles.compactCard : styles.headlineCard;
  const headlineStyle = isLandscape ? landscapeStyle : styles.fill;
  return (
    <View style={[styles.panel, isLandscape && styles.row]}>
      <View style={styles.row}>
        <StatCard {...total} style={headlineStyle} />
        <StatCard {...result} style={headlineStyle} />
      </View>
      <View style={[styles.breakdownCard, isLandscape && styles.fill]}>
        <ScrollView
          horizontal
          persistentScrollbar
          contentContainerStyle={styles.breakdownRow}>
          {breakdownCells}
        </ScrollView>
      </View>
    </View>
  );
}

interface FigureCellProps extends Figure {
  isHeadline?: boolean;
  style: ViewStyle;
}

function FigureCell({
  label,
  fen,
  color,
  isHeadline = false,
  style,
}: FigureCellProps): JSX.Element {
  const {isPhone, isShort} = useLayout();
  const variant = (isPhone || isShort) && !isHeadline ? 'bodyBold' : 'title';
  return (
    <View role="group" aria-label={label} style={style}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {fen === undefined ? (
        <Text variant={variant} color="textMuted">
          —
        </Text>
      ) : (
        <Amount
          fen={fen}
          hasSymbol={isHeadline}
          variant={variant}
          color={fen === 0 ? 'textMuted' : color}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  row: {flexDirection: 'row', gap: spacing.sm},
  fill: {flex: 1},
  headlineCard: {minWidth: 200},
  compactCard: {minWidth: 112},
  breakdownCard: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  breakdownRow: {
    flexGrow: 1,
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: 6,
  },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    paddingVertical: 6,
  },
  growingCell: {flexGrow: 1, paddingRight: spacing.sm},
  gridCell: {minWidth: '33%', paddingRight: spacing.sm},
  phonePanel: {
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  phoneHeadline: {flexDirection: 'row', alignItems: 'center'},
});
