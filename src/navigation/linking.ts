import type { LinkingOptions } from '@react-navigation/native';

import type { AppStackParamList } from '../types/navigation';
import type { RouteDefinition } from './routeDefinition';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

function mapPaths(routes: RouteDefinition[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

/** A screen has the same path in a browser (/app/orders) and in a deep link (kirkit://app/orders). */
export const linking: LinkingOptions<AppStackParamList> = {
  prefixes: ['kirkit://'],
  config: {
    path: 'app',
    // Puts the tabs under a linked screen, so that Back leads into the app.
    initialRouteName: 'Tabs',
    screens: { ...mapPaths(STACK_ROUTES), Tabs: { screens: mapPaths(TAB_ROUTES) } },
  },
};
