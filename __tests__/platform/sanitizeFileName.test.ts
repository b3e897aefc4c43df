import {Buffer} from 'buffer';
import {sanitizeFileName} from '../../src/platform/sanitizeFileName';

test.each([
  ['对账单 王姐 2027-01-08.xlsx', '对账单 王姐 2027-01-08.xlsx'],
  ['A/B\\C: "D"?.png', 'A_B_C_ _D__.png'],
  ['../王姐.png', '_._王姐.png'],
  ['王姐\n水果.png', '王姐 水果.png'],
])('%j becomes %j', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

test('shortens a long name to 255 bytes and keeps its extension', () => {
  const fileName = sanitizeFileName(`${'🍎'.repeat(100)}.xlsx`);

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(/🍎\.xlsx$/u);
});
