import { DuplicatesScreen } from '../../screens/customerData/DuplicatesScreen';
import { ExportScreen } from '../../screens/customerData/ExportScreen';
import { ImportScreen } from '../../screens/customerData/ImportScreen';
import { MergeScreen } from '../../screens/customerData/MergeScreen';
import type { RouteDefinition } from '../routeDefinition';

const permissions: RouteDefinition['permissions'] = ['manageBusiness'];

export const customerDataRoutes: RouteDefinition[] = [
  {
    kind: 'signedIn',
    name: 'ImportCustomers',
    path: 'settings/import',
    component: ImportScreen,
    permissions,
  },
  { kind: 'signedIn', name: 'ExportData', path: 'settings/export', component: ExportScreen, permissions },
  {
    kind: 'signedIn',
    name: 'Duplicates',
    path: 'settings/duplicates',
    component: DuplicatesScreen,
    permissions,
  },
  {
    kind: 'signedIn',
    name: 'MergeCustomers',
    path: 'customers/:customerId/merge',
    component: MergeScreen,
    permissions,
  },
];
