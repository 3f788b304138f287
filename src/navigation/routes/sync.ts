import { WaitingChangesScreen } from '../../screens/sync/WaitingChangesScreen';
import type { RouteDefinition } from '../routeDefinition';

export const syncRoutes: RouteDefinition[] = [
  { kind: 'signedIn', name: 'WaitingChanges', path: 'changes', component: WaitingChangesScreen },
];
