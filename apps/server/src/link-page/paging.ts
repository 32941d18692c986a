export interface ListPage<Item> {
  items: Item[];
  /** Starts at 1. */
  pageNumber: number;
  pageCount: number;
}

/** A `requestedPageNumber` past the end gives the last page. */
export function selectPage<Item>(items: readonly Item[], pageSize: number, requestedPageNumber = 1): ListPage<Item> {
  const pageCount = Math.max(1, Math.ceil(items.length / pageSize));
  const pageNumber = Math.min(requestedPageNumber, pageCount);
  return { items: items.slice((pageNumber - 1) * pageSize, pageNumber * pageSize), pageNumber, pageCount };
}
