import {useCallback, useMemo, useState} from 'react';
import {useLiveQuery} from './useLiveQuery';
import {useStores} from './useStores';

const PAGE_SIZE = 50;
const NO_ITEMS = [];

/** Remembers the rows read so far, so that a longer list reads only the rest. */
function createListReader(database, queryPage) {
  let items = NO_ITEMS;
  let itemsVersion = null;
  return async function readItems(limit) {
    const {version} = database;
    const isExtension = version === itemsVersion && limit > items.length;
    const keptItems = isExtension ? items : NO_ITEMS;
    const offset = keptItems.length;
    items = keptItems.concat(await queryPage({limit: limit - offset, offset}));
    itemsVersion = items.length === limit ? version : null;
    return items;
  };
}

/**
 * Returns `{items, error, isLoading, loadMore, reload}` of a live list.
 * `queryPage({limit, offset})` must be memoized with useCallback; a new one
 * starts again from the first page.
 */
export function usePagedQuery(queryPage) {
  const {database} = useStores();
  const readItems = useMemo(
    () => createListReader(database, queryPage),
    [database, queryPage],
  );
  const [request, setRequest] = useState(null);
  const limit = request?.readItems === readItems ? request.limit : PAGE_SIZE;
  const {data: items = NO_ITEMS, ...state} = useLiveQuery(
    useCallback(() => readItems(limit), [limit, readItems]),
  );

  const loadMore = useCallback(() => {
    if (items.length === limit) {
      setRequest({readItems, limit: limit + PAGE_SIZE});
    }
  }, [items, limit, readItems]);

  return {...state, items, loadMore};
}
