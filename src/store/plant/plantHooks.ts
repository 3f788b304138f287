import { findLabel, type LabelMatch } from '../../storage/labelQueries';
import { useAppDispatch } from '../hooks';
import { requireSession } from '../services';

/** The lookup bypasses the query cache, so that a scan sees what the previous scan saved. */
export function useFindLabel(): (text: string) => Promise<LabelMatch> {
  const dispatch = useAppDispatch();
  return (text) =>
    dispatch((_dispatch, _getState, services) =>
      requireSession(services).database.read((connection) => findLabel(connection, text)),
    );
}
