import { findLabel, type LabelMatch } from '../../storage/labelQueries';
import { useAppDispatch } from '../hooks';
import { requireSession } from '../services';
import { selectIsOnline } from '../sync/syncHooks';

/** The lookup bypasses the query cache, so that a scan sees what the previous scan saved. */
export function useFindLabel(): (text: string) => Promise<LabelMatch> {
  const dispatch = useAppDispatch();
  return (text) =>
    dispatch(async (_dispatch, getState, services) => {
      const session = requireSession(services);
      const readMatch = (): Promise<LabelMatch> =>
        session.database.read((connection) => findLabel(connection, text));
      const isFirstPullRunning = !getState().sync.hasCaughtUp && selectIsOnline(getState());
      const match = await readMatch();
      if (match.kind !== 'unknown' || !isFirstPullRunning) return match;
      await session.syncChanges();
      return readMatch();
    });
}
