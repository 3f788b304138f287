import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type SheetAction } from '../../components';
import {
  type CustomerFormValues,
  getCustomerFormValues,
  readCustomerFields,
} from '../../containers/customers/customerForm';
import { CustomerFormSheet } from '../../containers/customers/CustomerFormSheet';
import { getChangedFields, hasFields } from '../../domain/changedFields';
import type { Customer } from '../../domain/records';
import { useCanWrite } from '../../store/session/sessionHooks';
import { useSaveMutations } from '../../store/sync/syncHooks';
import { useCustomerDataActions } from '../customerData/useCustomerDataActions';

export function CustomerHeaderActions({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const saveMutations = useSaveMutations();
  const canEdit = useCanWrite('editCustomers') && !customer.erasedAt;
  const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const actions: (SheetAction | false)[] = [
    canEdit && { label: t('customers.edit'), icon: 'create-outline', onPress: () => setOpenSheet('edit') },
    ...useCustomerDataActions(customer),
  ];

  async function updateCustomer(values: CustomerFormValues, initialValues: CustomerFormValues) {
    const changes = getChangedFields(readCustomerFields(initialValues), readCustomerFields(values));
    if (hasFields(changes))
      await saveMutations([{ type: 'customer.update', payload: { id: customer.id, ...changes } }]);
  }

  return (
    <>
      {actions.some(Boolean) && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.more')}
          onPress={() => setOpenSheet('menu')}
        />
      )}
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={customer.name}
        actions={actions}
        onClose={closeSheet}
      />
      <CustomerFormSheet
        isVisible={openSheet === 'edit'}
        customerId={customer.id}
        initialValues={getCustomerFormValues(customer)}
        onSubmit={updateCustomer}
        onClose={closeSheet}
      />
    </>
  );
}
