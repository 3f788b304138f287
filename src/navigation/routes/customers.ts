import { CustomerDetailScreen } from '../../screens/customers/CustomerDetailScreen';
import { CustomersScreen } from '../../screens/customers/CustomersScreen';
import type { RouteDefinition } from '../routeDefinition';

export const customerRoutes: RouteDefinition[] = [
  { kind: 'tab', name: 'Customers', path: 'customers', component: CustomersScreen },
  {
    kind: 'signedIn',
    name: 'CustomerDetail',
    path: 'customers/:customerId',
    component: CustomerDetailScreen,
  },
];
