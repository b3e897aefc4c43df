import {Buffer} from 'buffer';
import {decodeReceipt} from '../../../dev/printer/emulateEscPos';
import {MAX_AMOUNT} from '../../../src/constants/limits';
import {createI18n} from '../../../src/services/createI18n';
import {buildRecordReceipt} from '../../../src/services/printing/buildRecordReceipt';
import {encodeReceipt} from '../../../src/services/printing/escPos';
import {layOutReceipt} from '../../../src/services/printing/layOutReceipt';
import {buildTestReceipt} from '../../../src/services/printing/sampleReceipts';
import {buildSale, RECEIPT_DETAILS} from '../../../test/receiptFactories';

const COLUMN_COUNTS = [32, 42, 48];
const {t} = createI18n('zh');

function formatHex(bytes) {
  return Buffer.from(bytes).toString('hex').match(/../g).join(' ');
}

/** Returns the text bytes of each line, as hex. */
function encodeLines(receipt, columnCount = 32) {
  const hex = formatHex(encodeReceipt(receipt, columnCount));
  return [...hex.matchAll(/1d 21 .. (.*?) ?0a/g)].map(match => match[1]);
}

function encodeText(text) {
  return encodeLines([{type: 'text', text}])[0];
}

function countBytes(hex) {
  return hex.split(' ').length;
}

test('a receipt starts with initialize and Chinese mode, and ends with feed and cut', () => {
  expect(formatHex(encodeReceipt([], 32))).toBe(
    '1b 40 1c 26 1b 64 04 1d 56 42 00',
  );
});

test('a large centered line sets alignment, bold and size', () => {
  const receipt = [
    {type: 'text', text: 'A', align: 'center', emphasis: 'large'},
  ];

  expect(formatHex(encodeReceipt(receipt, 32))).toContain(
    '1b 61 01 1b 45 01 1d 21 11 41 0a',
  );
});

test.each([
  ['Chinese as GBK', '张三', 'd5 c5 c8 fd'],
  ['堃, which GB2312 lacks', '堃', '88 d2'],
  ['the yuan sign in its full-width form', '¥', 'a3 a4'],
  ['the minus sign as a hyphen', '−1', '2d 31'],
  ['a no-break space as a space', 'a\u00a0b', '61 20 62'],
  ['an emoji as one question mark', 'a🍎b', '61 3f 62'],
  ['an emoji with a variation selector as one question mark', '❤️', '3f'],
  ['the euro sign, a single GBK byte, as a question mark', '€', '3f'],
  ['a lone surrogate as a question mark', '\ud83c', '3f'],
])('encodes %s', (_description, text, expected) => {
  expect(encodeText(text)).toBe(expected);
});

test('an ESC byte inside a note cannot issue a command', () => {
  const encodeNote = note =>
    encodeReceipt(
      buildRecordReceipt(buildSale({note}), RECEIPT_DETAILS, t),
      32,
    );

  expect(encodeNote('a\x1bp\x00\x1dV\x10\x04b')).toEqual(encodeNote('apVb'));
});

describe.each(COLUMN_COUNTS)('at %i columns', columnCount => {
  test('a row with Chinese text fills the line exactly', () => {
    const [line] = encodeLines(
      [{type: 'row', label: '张三', value: '¥1'}],
      columnCount,
    );

    expect(line).toBe(`d5 c5 c8 fd ${'20 '.repeat(columnCount - 7)}a3 a4 31`);
  });

  test('wrapping never splits a two-byte character', () => {
    const text = `a${'张'.repeat(columnCount / 2)}`;

    const lines = encodeLines([{type: 'text', text}], columnCount);

    expect(lines.map(countBytes)).toEqual([columnCount - 1, 2]);
  });

  test('the ruler of the test print fills one line', () => {
    const receipt = buildTestReceipt(RECEIPT_DETAILS.business, columnCount, t);

    const ruler = encodeLines(receipt, columnCount).find(line =>
      line.startsWith('31 32 33'),
    );

    expect(countBytes(ruler)).toBe(columnCount);
  });

  test('the bytes decode to the lines of the paper preview', () => {
    const receipt = buildRecordReceipt(buildSale(), RECEIPT_DETAILS, t);

    expect(decodeReceipt(encodeReceipt(receipt, columnCount))).toEqual(
      layOutReceipt(receipt, columnCount),
    );
  });

  describe.each(['zh', 'en'])(
    'a 40-character name with ¥9,999,999.99 in %s',
    language => {
      const name = '堃'.repeat(40);
      const sale = buildSale({
        lines: [
          {
            product: 'W'.repeat(40),
            qty: '1',
            unit: '筐'.repeat(10),
            unitPrice: MAX_AMOUNT,
            amount: MAX_AMOUNT,
          },
        ],
        total: MAX_AMOUNT,
      });
      const details = {
        ...RECEIPT_DETAILS,
        buyerName: name,
        clerkName: '陈'.repeat(40),
      };
      const receipt = buildRecordReceipt(sale, details, createI18n(language).t);
      const printedText = decodeReceipt(encodeReceipt(receipt, columnCount))
        .map(line => line.text)
        .join('\n');

      test('overflows no line', () => {
        const byteCounts = encodeLines(receipt, columnCount).map(countBytes);

        expect(Math.max(...byteCounts)).toBe(columnCount);
      });

      test('keeps the whole name', () => {
        expect(printedText.replaceAll('\n', '')).toContain(name);
      });

      test('cuts neither the price, the line amount nor the total', () => {
        expect(printedText.match(/9,999,999\.99/g)).toHaveLength(3);
      });
    },
  );
});
