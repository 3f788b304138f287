import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Card, SkeletonList, Text } from '../../../components';
import { FocusRegion } from '../../../components/FocusRegion';
import { type CustomerFormValues, getNewCustomerValues } from '../../../containers/customers/customerForm';
import { CustomerFormSheet } from '../../../containers/customers/CustomerFormSheet';
import { useRegionFocus } from '../../../containers/useRegionFocus';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import { formatPhoneNumber } from '../../../domain/phone';
import type { Customer } from '../../../domain/records';
import { useGetCustomerQuery } from '../../../store/customers/customerEndpoints';
import { AddressButton, AddressField } from './AddressField';
import { CustomerReminders } from './CustomerReminders';
import { CustomerSearch } from './CustomerSearch';
import { getCustomerValues, type OrderFieldProps, setOrderValues } from './orderForm';

const NO_CUSTOMER = { customerId: '', addressId: '', newCustomer: null };

interface SelectedCustomerProps {
  customer: Pick<Customer, 'name' | 'phone'>;
  description: string;
  onChange?: () => void;
}

function SelectedCustomer({ customer, description, onChange }: SelectedCustomerProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={customer.name} />
      <View className="flex-1">
        <Text variant="strong">{customer.name}</Text>
        <Text variant="caption" weight="regular" color="muted">
          {formatPhoneNumber(customer.phone)} · {description}
        </Text>
      </View>
      {onChange && (
        <Button
          label={t('common.change')}
          accessibilityLabel={t('orderForm.changeCustomer')}
          variant="text"
          size="small"
          onPress={onChange}
          className="-mx-3"
        />
      )}
    </View>
  );
}

export function CustomerField({
  form,
  values,
  canChangeCustomer,
}: OrderFieldProps & { canChangeCustomer: boolean }): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const { customerId, addressId, newCustomer } = values;
  const { currentData: customer } = useGetCustomerQuery(customerId || skipToken);
  const customerSheet = useSheetTarget<CustomerFormValues>();
  const { regionRef, focusRegion } = useRegionFocus(customerId || newCustomer?.phone);
  const handleSelect = (match: Customer) => setOrderValues(form, getCustomerValues(match));
  const handleChange = canChangeCustomer ? () => setOrderValues(form, NO_CUSTOMER) : undefined;

  function renderCustomer() {
    if (newCustomer) {
      return (
        <Card className="gap-3">
          <SelectedCustomer
            customer={newCustomer}
            description={t('customers.newCustomer')}
            onChange={handleChange}
          />
          <AddressButton
            address={newCustomer}
            icon="create-outline"
            onPress={() => customerSheet.open(newCustomer)}
          />
        </Card>
      );
    }
    if (customer) {
      return (
        <Card className="gap-3">
          <SelectedCustomer
            customer={customer}
            description={t('orderForm.pastOrders', { count: customer.orderCount })}
            onChange={handleChange}
          />
          <AddressField
            customer={customer}
            addressId={addressId}
            error={errors.addressId?.message}
            onChange={(id) => setOrderValues(form, { addressId: id })}
          />
          {canChangeCustomer && <CustomerReminders customer={customer} newOrderId={values.id} />}
        </Card>
      );
    }
    if (customerId && customer === undefined) return <SkeletonList rowCount={1} />;
    return (
      canChangeCustomer && (
        <CustomerSearch
          error={errors.customerId?.message}
          onSelect={handleSelect}
          onCreate={(query) => customerSheet.open(getNewCustomerValues(t, query))}
        />
      )
    );
  }

  return (
    <>
      <FocusRegion ref={regionRef}>{renderCustomer()}</FocusRegion>
      {customerSheet.target && (
        <CustomerFormSheet
          isVisible={customerSheet.isVisible}
          initialValues={customerSheet.target}
          requiresAddress
          submitLabel={t('common.continue')}
          onSubmit={(customerValues) => setOrderValues(form, { ...NO_CUSTOMER, newCustomer: customerValues })}
          onSelectExisting={handleSelect}
          onClose={customerSheet.close}
          onHidden={focusRegion}
        />
      )}
    </>
  );
}
