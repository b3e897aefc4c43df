import {createI18n} from '../../src/services/createI18n';
import {
  describeIgnoredColumns,
  describeRowError,
} from '../../src/utils/importText';

const {t} = createI18n('en');

test('a cell error names its row, column and value', () => {
  const error = {column: 'debt', code: 'invalid_amount', value: 'abc'};

  expect(describeRowError(4, error, t)).toBe(
    'Row 4, Debt: “abc” is not an amount.',
  );
});

test('an error of the whole row names no column', () => {
  const error = {column: null, code: 'too_many_cells', value: ''};

  expect(describeRowError(4, error, t)).toMatch(/^Row 4: more cells/);
});

test('an ignored column without a header is named by its letter', () => {
  const columns = [
    {letter: 'C', header: 'Area', hasAmounts: false},
    {letter: 'F', header: '', hasAmounts: false},
  ];

  expect(describeIgnoredColumns(columns, t)).toBe(
    'Columns left out: C “Area”, F',
  );
});

test('an ignored column with amounts says how to import them', () => {
  const columns = [{letter: 'C', header: 'Balance', hasAmounts: true}];

  expect(describeIgnoredColumns(columns, t)).toContain('change its header');
});
