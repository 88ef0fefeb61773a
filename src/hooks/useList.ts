import { useCallback, useEffect } from 'react';
import { loadList, selectList } from '../store/lists';
import { listClosed, type ListKey } from '../store/slices/lists';
import { useAppDispatch, useAppSelector } from './store';
import { useAttempt } from './useAttempt';
import { useReload } from './useReload';

/** A long list, read a page at a time and kept current. `list` is undefined at first. */
export const useList = <Key extends ListKey>(key: Key) => {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const list = useAppSelector(state => selectList(state, key));
  const loading = useReload(
    useCallback(() => dispatch(loadList(key)), [dispatch, key]),
  );
  useEffect(
    () => () => {
      dispatch(listClosed(key));
    },
    [dispatch, key],
  );

  const loadMore = () => {
    if (list?.hasMore) attempt(() => dispatch(loadList(key, { more: true })));
  };
  return { list, loading, loadMore };
};
