import {useState} from 'react';

const PAGE_ITEM_COUNT = 100;

interface PagedItems<Item> {
  pagedItems: readonly Item[];
  addPage(): void;
}

/** FlashList calculates a layout for every item that it is given, so a long list gets them in pages. */
export function usePagedItems<Item>(items: readonly Item[]): PagedItems<Item> {
  const [maxItemCount, setMaxItemCount] = useState(PAGE_ITEM_COUNT);
  return {
    pagedItems: items.slice(0, maxItemCount),
    addPage: () => {
      if (items.length > maxItemCount) {
        setMaxItemCount(maxItemCount + PAGE_ITEM_COUNT);
      }
    },
  };
}
