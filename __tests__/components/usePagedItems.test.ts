import {act, renderHook} from '@testing-library/react-native';
import {usePagedItems} from '../../src/components/usePagedItems';

const ITEMS = Array.from({length: 150}, (_, index) => index);

test('a long list starts with its first page', () => {
  const {result} = renderHook(usePagedItems, {initialProps: ITEMS});

  expect(result.current.pagedItems).toEqual(ITEMS.slice(0, 100));
});

test('adding a page reaches the last item', () => {
  const {result} = renderHook(usePagedItems, {initialProps: ITEMS});

  act(() => result.current.addPage());

  expect(result.current.pagedItems).toEqual(ITEMS);
});

test('the end of a short list adds no page to a later long one', () => {
  const {result, rerender} = renderHook(usePagedItems, {initialProps: [0]});
  act(() => result.current.addPage());

  rerender(ITEMS);

  expect(result.current.pagedItems).toHaveLength(100);
});
