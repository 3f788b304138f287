import { LoadCheckScreen } from '../../screens/routes/LoadCheckScreen';
import { RouteDetailScreen } from '../../screens/routes/RouteDetailScreen';
import { RoutePlanScreen } from '../../screens/routes/RoutePlanScreen';
import { RoutesScreen } from '../../screens/routes/RoutesScreen';
import type { RouteDefinition } from '../routeDefinition';

const permissions: RouteDefinition['permissions'] = ['editOrders'];

export const routePlanningRoutes: RouteDefinition[] = [
  { kind: 'tab', name: 'Routes', path: 'routes', component: RoutesScreen, permissions },
  { kind: 'signedIn', name: 'RoutePlan', path: 'routes/plan', component: RoutePlanScreen, permissions },
  {
    kind: 'signedIn',
    name: 'RouteDetail',
    path: 'routes/:routeId',
    component: RouteDetailScreen,
    permissions,
  },
  {
    kind: 'signedIn',
    name: 'LoadCheck',
    path: 'routes/:routeId/load',
    component: LoadCheckScreen,
    permissions,
  },
];
