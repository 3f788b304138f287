import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  Screen,
  SearchField,
  useIsWide,
  useToast,
} from '../../components';
import { VirtualList } from '../../components/list/VirtualList';
import { CustomerRow } from '../../components/CustomerRow';
import { SyncStatePill } from '../../components/SyncStatePill';
import {
  buildCustomerCreate,
  type CustomerFormValues,
  getNewCustomerValues,
} from '../../containers/customers/customerForm';
import { CustomerFormSheet } from '../../containers/customers/CustomerFormSheet';
import { ListPlaceholder } from '../../containers/ListPlaceholder';
import { NoSearchResults } from '../../containers/NoSearchResults';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import type { Customer, WithSyncState } from '../../domain/records';
import { readCustomers, useListCustomersQuery } from '../../store/customers/customerEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { useCanWrite } from '../../store/session/sessionHooks';
import { usePullToRefresh, useSaveMutations } from '../../store/sync/syncHooks';
import { layout } from '../../theme';
import { CustomerListActions } from '../customerData/CustomerListActions';
import { DuplicatesNotice } from '../customerData/DuplicatesNotice';

const PAGE_SIZE = 50;

interface CustomerListPaneProps {
  selectedCustomerId?: string;
  onSelect: (customerId: string) => void;
}

function EmptyCustomers({ isSearching, onCreate }: { isSearching: boolean; onCreate?: () => void }) {
  const { t } = useTranslation();
  const action = onCreate && { label: t('customers.add'), onPress: onCreate };
  if (isSearching) return <NoSearchResults action={action} />;
  return (
    <EmptyState
      icon="people-outline"
      title={t('customers.emptyTitle')}
      message={t(onCreate ? 'customers.emptyMessage' : 'customers.emptyViewerMessage')}
      action={action}
    />
  );
}

export function CustomerListPane({ selectedCustomerId, onSelect }: CustomerListPaneProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const { showError } = useToast();
  const saveMutations = useSaveMutations();
  const pullToRefresh = usePullToRefresh();
  const canCreate = useCanWrite('editCustomers');
  const [filter, setFilter] = useState({ query: '', limit: PAGE_SIZE });
  const [isCreating, setIsCreating] = useState(false);
  const localQuery = useListCustomersQuery(filter);
  const customers = localQuery.data ?? [];
  const handleCreate = () => setIsCreating(true);

  async function createCustomer(values: CustomerFormValues) {
    const payload = buildCustomerCreate(values);
    await saveMutations([{ type: 'customer.create', payload }]);
    onSelect(payload.id);
  }

  async function openFirstMatch() {
    const [customer] = await dispatch(readCustomers({ query: filter.query, limit: 1 }));
    if (customer) onSelect(customer.id);
    else if (canCreate) handleCreate();
  }

  function handleEndReached() {
    if (customers.length >= filter.limit) setFilter({ ...filter, limit: filter.limit + PAGE_SIZE });
  }

  function renderCustomer({ item: customer }: { item: WithSyncState<Customer> }) {
    return (
      <View className="pb-2.5">
        <Card isSelected={customer.id === selectedCustomerId} onPress={() => onSelect(customer.id)}>
          <CustomerRow customer={customer} />
          <SyncStatePill syncState={customer.syncState} />
        </Card>
      </View>
    );
  }

  return (
    <Screen
      title={t('tabs.customers')}
      actions={<CustomerListActions />}
      scrolls={false}
      floatingButton={
        canCreate &&
        customers.length > 0 && (
          <FloatingButton label={t('customers.newCustomer')} icon="person-add" onPress={handleCreate} />
        )
      }
    >
      <View className="gap-3 px-5 py-3">
        <ReadOnlyNotice />
        <DuplicatesNotice />
        <SearchField
          placeholder={t('customers.searchPlaceholder')}
          value={filter.query}
          onChangeText={(query) => setFilter({ query, limit: PAGE_SIZE })}
          {...(isWide && {
            blurOnSubmit: false,
            onSubmitEditing: () => void openFirstMatch().catch(showError),
          })}
        />
      </View>
      <VirtualList
        data={customers}
        keyExtractor={({ id }) => id}
        renderItem={renderCustomer}
        ListEmptyComponent={
          <ListPlaceholder query={localQuery}>
            <EmptyCustomers
              isSearching={filter.query.trim() !== ''}
              onCreate={canCreate ? handleCreate : undefined}
            />
          </ListPlaceholder>
        }
        onEndReached={handleEndReached}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: layout.gutter, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        {...pullToRefresh}
      />
      <CustomerFormSheet
        isVisible={isCreating}
        initialValues={getNewCustomerValues(t, customers.length === 0 ? filter.query : '')}
        onSubmit={createCustomer}
        onSelectExisting={({ id }) => onSelect(id)}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}
