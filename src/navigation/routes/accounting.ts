import { AccountsScreen } from '../../screens/accounts/AccountsScreen';
import { RejectedPaymentsScreen } from '../../screens/accounts/cash/RejectedPaymentsScreen';
import { FigureRowsScreen } from '../../screens/accounts/revenue/FigureRowsScreen';
import type { RouteDefinition } from '../routeDefinition';

export const accountingRoutes: RouteDefinition[] = [
  {
    kind: 'tab',
    name: 'Accounts',
    path: 'accounts',
    component: AccountsScreen,
    permissions: ['recordExpense'],
  },
  {
    kind: 'signedIn',
    name: 'FigureRows',
    path: 'accounts/revenue/:figure',
    component: FigureRowsScreen,
    permissions: ['manageAccounts'],
  },
  {
    kind: 'signedIn',
    name: 'RejectedPayments',
    path: 'accounts/rejected-payments',
    component: RejectedPaymentsScreen,
    permissions: ['manageAccounts'],
  },
];
