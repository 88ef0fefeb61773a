import { useCallback, useEffect, useState } from 'react';
import { useAppSelector } from './store';

/** Calls `load` now, after each change to the data, and as the time moves on. */
export const useReload = (load: () => Promise<void>) => {
  const revision = useAppSelector(state => state.app.revision);
  const minute = useAppSelector(state => state.clock.at);
  const [failed, setFailed] = useState(false);

  const retry = useCallback(() => {
    load().then(
      () => setFailed(false),
      () => setFailed(true),
    );
  }, [load]);
  useEffect(retry, [retry, revision, minute]);

  return { failed, retry };
};
