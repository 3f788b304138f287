import { useListUsersQuery } from '../../store/business/businessEndpoints';

export function useDriverName(driverId: string | null): string {
  const { data: users } = useListUsersQuery(undefined);
  return users?.find(({ id }) => id === driverId)?.displayName ?? '';
}
