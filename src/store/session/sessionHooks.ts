import { useEffect, useState } from 'react';

import { getLocalDate, isBusinessReadOnly, type LocalDate } from '../../domain/dates';
import { hasPermission, type Permission } from '../../domain/permissions';
import type { Business, User } from '../../domain/records';
import { useAppSelector } from '../hooks';
import type { SessionState } from './sessionSlice';

const DATE_CHECK_INTERVAL_MS = 60_000;

export function useSession(): SessionState {
  return useAppSelector((state) => state.session);
}

export function useCurrentUser(): User {
  const user = useAppSelector((state) => state.session.user);
  if (!user) throw new Error('useCurrentUser requires session.status=signedIn');
  return user;
}

export function useBusiness(): Business {
  const business = useAppSelector((state) => state.session.business);
  if (!business) throw new Error('useBusiness requires session.status=signedIn');
  return business;
}

/** Whether the user's role has `permission`, whatever the plan. */
export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentUser().role, permission);
}

/** True once the trial or plan has ended. */
export function useIsReadOnly(): boolean {
  return isBusinessReadOnly(useBusiness(), new Date());
}

/** Whether to show a control that changes data: the role has `permission` and the plan has not ended. */
export function useCanWrite(permission: Permission): boolean {
  const isReadOnly = useIsReadOnly();
  return usePermission(permission) && !isReadOnly;
}

/** Today in the business's time zone. It changes at midnight on a screen that stays open. */
export function useToday(): LocalDate {
  const { timeZone } = useBusiness();
  const [today, setToday] = useState(() => getLocalDate(new Date(), timeZone));
  useEffect(() => {
    const timer = setInterval(() => setToday(getLocalDate(new Date(), timeZone)), DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [timeZone]);
  return today;
}
