import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { usePermission } from '../../store/session/sessionHooks';
import type { TabRoute } from '../../types/navigation';
import { CashPane } from './cash/CashPane';
import { OwnCashPane } from './cash/OwnCashPane';
import { OpenAccountsPane } from './debts/OpenAccountsPane';
import { RevenuePane } from './revenue/RevenuePane';

export function AccountsScreen(): ReactNode {
  const section = useRoute<TabRoute<'Accounts'>>().params?.section;
  if (!usePermission('manageAccounts')) return <OwnCashPane />;
  if (section === 'debts') return <OpenAccountsPane />;
  return section === 'cash' ? <CashPane /> : <RevenuePane />;
}
