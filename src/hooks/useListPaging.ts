import { useState } from 'react';

const PAGE_SIZE = 100;
/** In heights of the list. */
const NEXT_PAGE_DISTANCE = 3;

/**
 * `FlashList` lays out every item that it is given, so a long list gets only its first `rowLimit`
 * rows, and `pagingProps`. The limit returns to one page when `resetKey` changes.
 */
export function useListPaging(totalCount: number, resetKey: unknown) {
  const [paging, setPaging] = useState({ resetKey, rowLimit: PAGE_SIZE });
  const rowLimit = paging.resetKey === resetKey ? paging.rowLimit : PAGE_SIZE;

  function showNextPage() {
    if (rowLimit < totalCount) setPaging({ resetKey, rowLimit: rowLimit + PAGE_SIZE });
  }

  return {
    rowLimit,
    pagingProps: { onEndReached: showNextPage, onEndReachedThreshold: NEXT_PAGE_DISTANCE },
  };
}
