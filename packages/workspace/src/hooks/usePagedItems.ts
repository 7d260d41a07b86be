import { useState } from 'react';

/** Pages a loaded list, to bound the number of rendered rows. `pagination` holds the props of Mantine's `Pagination`. */
export function usePagedItems<Item>(items: Item[], pageSize: number) {
  const [requestedPageNumber, setPageNumber] = useState(1);
  const pageCount = Math.max(1, Math.ceil(items.length / pageSize));
  const pageNumber = Math.min(requestedPageNumber, pageCount);

  return {
    pageItems: items.slice((pageNumber - 1) * pageSize, pageNumber * pageSize),
    pagination: {
      total: pageCount,
      value: pageNumber,
      onChange: setPageNumber,
      hideWithOnePage: true,
      withControls: false,
      getItemProps: (itemNumber: number) => ({ 'aria-label': `Page ${itemNumber}` }),
    },
  };
}
