import {
  countCodePoints,
  formatPhone,
  sanitizeMultilineText,
  sanitizeText,
} from '../../src/utils/text';

test.each([
  ['removes NUL', 'a\u0000b', 'ab'],
  ['removes a lone surrogate', 'a\ud83db', 'ab'],
  ['keeps a surrogate pair', '𠮷记', '𠮷记'],
  ['replaces tabs and line feeds', 'a\tb\r\nc', 'a b c'],
  ['trims outer spaces', ' a ', 'a'],
])('sanitizing %s', (_description, text, expectedText) => {
  expect(sanitizeText(text)).toBe(expectedText);
});

test('multiline text keeps its line feeds', () => {
  expect(sanitizeMultilineText('a\r\nb')).toBe('a\nb');
});

test('a surrogate pair counts as one code point', () => {
  expect(countCodePoints('𠮷记')).toBe(2);
});

test.each([
  ['+8613900000012', '139 0000 0012'],
  ['owner@example.com', 'owner@example.com'],
])('the contact %s is shown as %s', (contact, expectedText) => {
  expect(formatPhone(contact)).toBe(expectedText);
});
