import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart, type CartesianChartTheme} from 'react-native-chart-kit/v2';
import {Rect} from 'react-native-svg';
import type {DailySales} from '../../api/generated';
import {Amount} from '../../components/Amount';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {FONT_FAMILY} from '../../constants/typography';
import {useLanguage} from '../../hooks/useLanguage';
import {formatMonthDay} from '../../utils/dates';
import {sumBy} from '../../utils/sumBy';
import {formatAxisAmount} from './summaryRows';

const CHART_HEIGHT = 200;
const SERIES_KEY = 'salesTotal';

const CHART_THEME: CartesianChartTheme = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.brandBorder,
  axis: colors.divider,
  text: colors.text,
  mutedText: colors.textMuted,
  typography: {fontFamily: FONT_FAMILY, axisLabelSize: 13},
};

/** Tapping a bar shows that day's figures. The last of `days` is selected at first. */
export function SalesChartCard({days}: {days: DailySales[]}): JSX.Element {
  const {t} = useTranslation();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(days.length - 1);
  const title = t('dailySummary.chart.title');
  const selectedDay = days[selectedIndex];
  const salesTotal = sumBy(days, day => day.salesTotal);
  if (!selectedDay || salesTotal === 0) {
    return (
      <Card title={title} isPadded>
        <Text color="textMuted">{t('dailySummary.chart.empty')}</Text>
      </Card>
    );
  }
  const saleCount = t('dailySummary.saleCount', {count: selectedDay.saleCount});
  return (
    <Card
      title={title}
      headerAccessory={<Amount fen={salesTotal} variant="title" />}
      isPadded>
      <DetailRow
        label={`${formatMonthDay(selectedDay.date, language)} · ${saleCount}`}>
        <Amount fen={selectedDay.salesTotal} />
      </DetailRow>
      <View
        testID="sales-chart"
        style={styles.chart}
        // A hidden screen reports a width of 0.
        onLayout={({nativeEvent}) =>
          setWidth(nativeEvent.layout.width || width)
        }>
        {width > 0 && (
          <BarChart
            accessibilityLabel={title}
            data={days}
            xKey="date"
            yKey={SERIES_KEY}
            width={width}
            height={CHART_HEIGHT}
            theme={CHART_THEME}
            yTickCount={4}
            formatXLabel={date => String(date).slice('YYYY-'.length)}
            formatYLabel={fen => formatAxisAmount(fen, language)}
            selectedBar={{dataIndex: selectedIndex, seriesKey: SERIES_KEY}}
            selectionAnimation={false}
            interaction={{
              mode: 'tap',
              onSelect: event => setSelectedIndex(event.dataIndex),
            }}
            renderBar={({bar, selected}) => (
              <Rect
                x={bar.x}
                y={bar.y}
                width={bar.width}
                height={bar.height}
                rx={2}
                fill={selected ? colors.accent : colors.brand}
              />
            )}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT},
});
