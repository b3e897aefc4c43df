import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {SalesChartCard} from '../../../src/screens/dailySummary/SalesChartCard';
import {createI18n} from '../../../src/services/createI18n';

function renderChart(days) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <SalesChartCard days={days} />
    </I18nextProvider>,
  );
}

test('the chart opens on the last day', () => {
  renderChart([
    {date: '2027-01-07', salesTotal: 50_000, saleCount: 5},
    {date: '2027-01-08', salesTotal: 25_600, saleCount: 2},
  ]);

  fireEvent(screen.getByTestId('sales-chart'), 'layout', {
    nativeEvent: {layout: {width: 400}},
  });

  expect(screen.getByLabelText('30-day sales')).toBeOnTheScreen();
  expect(screen.getByLabelText('8 Jan · 2 sales')).toHaveTextContent(
    /¥256\.00/,
  );
});

test('days without sales get a sentence instead of a chart', () => {
  renderChart([{date: '2027-01-08', salesTotal: 0, saleCount: 0}]);

  expect(screen.getByText('No sales in these 30 days')).toBeOnTheScreen();
});
