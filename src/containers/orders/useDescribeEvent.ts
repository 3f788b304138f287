import { useFormat } from '../../i18n';
import { useListUsersQuery } from '../../store/business/businessEndpoints';

interface UserEvent {
  at: string;
  byUserId: string | null;
}

/** The returned function gives when and by whom, as "Today, 14:05 · Selin Acar". */
export function useDescribeEvent(): (event: UserEvent) => string {
  const { formatDateTime } = useFormat();
  const { data: users = [] } = useListUsersQuery(undefined);
  return ({ at, byUserId }) =>
    [formatDateTime(at), users.find(({ id }) => id === byUserId)?.displayName].filter(Boolean).join(' · ');
}
