import {layOutReceipt} from '../../../src/services/printing/layOutReceipt';

function layOutTexts(block, columnCount) {
  return layOutReceipt([block], columnCount).map(line => line.text);
}

test('English text wraps between words', () => {
  expect(layOutTexts({type: 'text', text: 'Green Valley Produce'}, 14)).toEqual(
    ['Green Valley', 'Produce'],
  );
});

test('Chinese punctuation never starts a line', () => {
  expect(layOutTexts({type: 'text', text: '当面点清，谢谢'}, 8)).toEqual([
    '当面点',
    '清，谢谢',
  ]);
});

test('a line feed in the text starts a new line', () => {
  expect(layOutTexts({type: 'text', text: 'Stall 18\nTel. 139'}, 32)).toEqual([
    'Stall 18',
    'Tel. 139',
  ]);
});

test('every line of an indented block is indented', () => {
  expect(
    layOutTexts({type: 'text', text: '52.5 + 51 + 53.5', isIndented: true}, 12),
  ).toEqual(['  52.5 + 51', '  + 53.5']);
});

test('a value that would touch its label moves to its own line', () => {
  expect(
    layOutTexts({type: 'row', label: 'Total', value: '1,050.00'}, 13),
  ).toEqual(['Total', '     1,050.00']);
});

test('a large title that is too wide for one line is printed tall', () => {
  const block = {type: 'text', text: 'Green Valley Produce', emphasis: 'large'};

  expect(layOutReceipt([block], 32)).toMatchObject([{emphasis: 'tall'}]);
});
