import {listPaymentRows} from '../../../src/screens/records/amountRows';
import {createI18n} from '../../../src/services/createI18n';

const {t} = createI18n('en');
const SALE = {
  type: 'sale',
  total: 10_000,
  paidNow: 2_000,
  paymentMethod: 'cash',
  depositUsed: 0,
  writeOff: 0,
  creditedAmount: 0,
  outstanding: 0,
};

function getAmountsByLabel(sale, links) {
  return Object.fromEntries(
    listPaymentRows(sale, links, t).map(row => [row.label, row.fen]),
  );
}

test("returned credit makes a sale's rows add up to its total", () => {
  const links = [{type: 'repayment', amount: 5_000, voided: false}];

  expect(getAmountsByLabel({...SALE, creditedAmount: 5_040}, links)).toEqual({
    'Paid now · Cash': 2_000,
    'Repaid later': 5_000,
    'Credit notes': 5_040,
    'Returned to the buyer': -2_040,
    Outstanding: 0,
  });
});

test('the cancelled debt of a void sale is not shown as repaid', () => {
  expect(getAmountsByLabel({...SALE, voided: true}, [])).toEqual({
    'Paid now · Cash': 2_000,
  });
});
