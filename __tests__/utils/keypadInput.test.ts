import {applyKeypadKey, NUMBER_PATTERNS} from '../../src/utils/keypadInput';

test.each([
  ['appends a digit', 'money', '12', '3', '123'],
  ['starts a fraction with a zero', 'money', '', '.', '0.'],
  ['drops a leading zero', 'money', '0', '5', '5'],
  ['collapses leading zeros', 'money', '', '00', '0'],
  ['ignores a second decimal point', 'money', '1.5', '.', '1.5'],
  ['ignores a third decimal of money', 'money', '1.25', '9', '1.25'],
  [
    'ignores a digit above the largest amount',
    'money',
    '9999999',
    '9',
    '9999999',
  ],
  ['accepts a third decimal of a quantity', 'quantity', '1.25', '9', '1.259'],
  ['ignores a decimal point in a count', 'count', '3', '.', '3'],
  ['deletes the last character', 'money', '1.5', 'backspace', '1.'],
  ['clears the text', 'money', '1.5', 'clear', ''],
])('a key %s', (_description, patternName, text, key, expectedText) => {
  expect(
    applyKeypadKey(
      {text, isSelected: false},
      key,
      NUMBER_PATTERNS[patternName],
    ),
  ).toBe(expectedText);
});

test('the first digit after focus replaces the text', () => {
  expect(
    applyKeypadKey(
      {text: '12.50', isSelected: true},
      '7',
      NUMBER_PATTERNS.money,
    ),
  ).toBe('7');
});
