import {act, renderHook} from '@testing-library/react-native';
import {useRowSelection} from '../../../src/screens/reports/useRowSelection';

const NEWER = {id: 'newer', receiptNo: null};
const OLDER = {id: 'older', receiptNo: 1};

function renderFullSelection() {
  const hook = renderHook(useRowSelection, {initialProps: [NEWER, OLDER]});
  act(() => hook.result.current.selectRecords([NEWER, OLDER]));
  return hook;
}

test('selected records are oldest first', () => {
  expect(renderFullSelection().result.current.records).toEqual([OLDER, NEWER]);
});

test('toggling a checked row unchecks it', () => {
  const {result} = renderFullSelection();

  act(() => result.current.onToggle(OLDER));

  expect(result.current.records).toEqual([NEWER]);
});

test('a record stays selected when it gets its final number', () => {
  const {result, rerender} = renderFullSelection();

  rerender([{...NEWER, receiptNo: 2}, OLDER]);

  expect(result.current.records).toMatchObject([
    {receiptNo: 1},
    {receiptNo: 2},
  ]);
});

test('a record that leaves the report leaves the selection', () => {
  const {result, rerender} = renderFullSelection();

  rerender([NEWER]);

  expect(result.current.records).toEqual([NEWER]);
});
