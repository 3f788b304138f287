import { EditOrderScreen } from '../../screens/orders/EditOrderScreen';
import { NewOrderScreen } from '../../screens/orders/NewOrderScreen';
import { OrderDetailScreen } from '../../screens/orders/OrderDetailScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import type { RouteDefinition } from '../routeDefinition';

export const orderRoutes: RouteDefinition[] = [
  { kind: 'tab', name: 'Orders', path: 'orders', component: OrdersScreen },
  {
    kind: 'signedIn',
    name: 'NewOrder',
    path: 'orders/new',
    component: NewOrderScreen,
    permissions: ['editOrders'],
  },
  { kind: 'signedIn', name: 'OrderDetail', path: 'orders/:orderId', component: OrderDetailScreen },
  {
    kind: 'signedIn',
    name: 'EditOrder',
    path: 'orders/:orderId/edit',
    component: EditOrderScreen,
    permissions: ['editOrders'],
  },
];
