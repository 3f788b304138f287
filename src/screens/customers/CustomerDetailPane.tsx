import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Screen } from '../../components';
import { NoteCard } from '../../components/NoteCard';
import { PendingScreen } from '../../components/PendingScreen';
import { useOlderOrders } from '../../containers/orders/useOlderOrders';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { SyncStateNotice } from '../../containers/SyncStateNotice';
import type { Customer, WithSyncState } from '../../domain/records';
import { useGetCustomerQuery } from '../../store/customers/customerEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { useListCustomerOrdersQuery } from '../../store/orders/orderEndpoints';
import { useCanWrite } from '../../store/session/sessionHooks';
import { useHasCaughtUp } from '../../store/sync/syncHooks';
import { syncChanges } from '../../store/sync/syncThunks';
import { AddressesSection } from './AddressesSection';
import { CustomerHeaderActions } from './CustomerHeaderActions';
import { CustomerOrdersSection } from './CustomerOrdersSection';
import { PaymentHistorySection } from './PaymentHistorySection';
import { ProfileSection } from './ProfileSection';

interface CustomerDetailPaneProps {
  customerId: string;
  onBack?: () => void;
}

function CustomerDetail({ customer, onBack }: { customer: WithSyncState<Customer>; onBack?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const customerId = customer.id;
  const canOrder = useCanWrite('editOrders') && !customer.erasedAt;
  const { currentData: entries } = useListCustomerOrdersQuery(customerId);
  const hasOlderOrders = entries !== undefined && entries.length < customer.orderCount;
  const olderOrders = useOlderOrders(hasOlderOrders ? { customerId } : null);

  return (
    <Screen
      title={t('customers.title')}
      onBack={onBack}
      actions={<CustomerHeaderActions customer={customer} />}
      footer={
        canOrder && (
          <Button
            label={t('orders.newOrder')}
            icon="add"
            onPress={() => navigation.navigate('NewOrder', { customerId })}
          />
        )
      }
      onRefresh={() => dispatch(syncChanges())}
    >
      <ReadOnlyNotice />
      <SyncStateNotice syncState={customer.syncState} />
      {customer.erasedAt && <Notice tone="neutral" message={t('customers.erased')} />}
      <ProfileSection customer={customer} />
      <NoteCard label={t('customers.notes')} text={customer.notes} />
      {!customer.erasedAt && <AddressesSection customer={customer} />}
      {entries && <CustomerOrdersSection entries={entries} olderOrders={olderOrders} />}
      {entries && <PaymentHistorySection entries={entries} />}
    </Screen>
  );
}

/** The customer card as a screen of its own, or beside the list. A merged customer shows its successor. */
export function CustomerDetailPane({ customerId, onBack }: CustomerDetailPaneProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasCaughtUp = useHasCaughtUp();
  const { currentData: customer, error, refetch } = useGetCustomerQuery(customerId);

  if (customer?.mergedIntoId)
    return <CustomerDetailPane customerId={customer.mergedIntoId} onBack={onBack} />;
  if (customer) return <CustomerDetail customer={customer} onBack={onBack} />;
  return (
    <PendingScreen
      title={t('customers.title')}
      onBack={onBack}
      error={customer === null && hasCaughtUp ? { code: 'not_found' } : error}
      onRetry={() => dispatch(syncChanges()).then(refetch)}
    />
  );
}
