import { BusinessDetailsScreen } from '../../screens/settings/BusinessDetailsScreen';
import { PriceListScreen } from '../../screens/settings/PriceListScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { RouteDefinition } from '../routeDefinition';

export const settingsRoutes: RouteDefinition[] = [
  { kind: 'tab', name: 'Settings', path: 'settings', component: SettingsScreen },
  {
    kind: 'signedIn',
    name: 'BusinessDetails',
    path: 'settings/business',
    component: BusinessDetailsScreen,
    permissions: ['manageBusiness'],
  },
  { kind: 'signedIn', name: 'PriceList', path: 'settings/prices', component: PriceListScreen },
];
