import { HandOverScreen } from '../../screens/plant/HandOverScreen';
import { ItemDetailScreen } from '../../screens/plant/ItemDetailScreen';
import { ScanScreen } from '../../screens/plant/ScanScreen';
import type { RouteDefinition } from '../routeDefinition';

export const plantRoutes: RouteDefinition[] = [
  { kind: 'signedIn', name: 'Scan', path: 'scan', component: ScanScreen },
  {
    kind: 'signedIn',
    name: 'ItemDetail',
    path: 'orders/:orderId/items/:itemId',
    component: ItemDetailScreen,
  },
  {
    kind: 'signedIn',
    name: 'HandOver',
    path: 'orders/:orderId/hand-over',
    component: HandOverScreen,
    permissions: ['advanceStage'],
  },
];
