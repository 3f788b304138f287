import type { ParseKeys } from 'i18next';

import type { IconName } from '../components';
import type { Role } from '../domain/records';
import { isRouteAllowed, type TabRouteDefinition } from './routeDefinition';
import { TAB_ROUTES } from './routes';

interface TabAppearance {
  labelKey: ParseKeys;
  icon: IconName;
  activeIcon: IconName;
}

export type Tab = TabRouteDefinition & TabAppearance;

/** In the order of the tab bar. */
const TAB_APPEARANCES: Record<string, TabAppearance> = {
  Orders: { labelKey: 'tabs.orders', icon: 'receipt-outline', activeIcon: 'receipt' },
  Customers: { labelKey: 'tabs.customers', icon: 'people-outline', activeIcon: 'people' },
  Routes: { labelKey: 'tabs.routes', icon: 'navigate-outline', activeIcon: 'navigate' },
  Accounts: { labelKey: 'tabs.accounts', icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
  Settings: { labelKey: 'tabs.settings', icon: 'settings-outline', activeIcon: 'settings' },
};

export function listTabs(role: Role): Tab[] {
  return Object.entries(TAB_APPEARANCES).flatMap(([name, appearance]) => {
    const route = TAB_ROUTES.find((tabRoute) => tabRoute.name === name);
    return route && isRouteAllowed(route, role) ? [{ ...route, ...appearance }] : [];
  });
}
