import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FieldFrame, Icon, type IconName, OptionSheet, Text, Touchable } from '../../../components';
import { AddressSheet } from '../../../containers/customers/AddressSheet';
import { formatAddress, listActiveAddresses } from '../../../domain/addresses';
import type { Address, Customer } from '../../../domain/records';

interface AddressButtonProps {
  address: Pick<Address, 'label' | 'text' | 'neighbourhood'>;
  icon: IconName;
  onPress: () => void;
}

export function AddressButton({ address, icon, onPress }: AddressButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 rounded-field bg-inset px-3.5 py-2"
    >
      <Icon name="location" size={18} color="primary" />
      <View className="flex-1">
        <Text variant="label">{address.label || t('addresses.text')}</Text>
        <Text variant="small" color="secondary">
          {formatAddress(address)}
        </Text>
      </View>
      <Icon name={icon} size={18} color="muted" />
    </Touchable>
  );
}

interface AddressFieldProps {
  customer: Customer;
  addressId: string;
  error?: string;
  onChange: (addressId: string) => void;
}

export function AddressField({ customer, addressId, error, onChange }: AddressFieldProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'choose' | 'add' | null>(null);
  const address = customer.addresses.find(({ id }) => id === addressId);
  const closeSheet = () => setOpenSheet(null);
  const addButton = (
    <Button
      label={t('addresses.add')}
      variant="tint"
      size="small"
      icon="add"
      onPress={() => setOpenSheet('add')}
    />
  );

  return (
    <FieldFrame label={t('addresses.text')} hidesLabel error={error}>
      {address ? (
        <AddressButton address={address} icon="chevron-down" onPress={() => setOpenSheet('choose')} />
      ) : (
        addButton
      )}
      <OptionSheet
        isVisible={openSheet === 'choose'}
        title={t('addresses.title')}
        options={listActiveAddresses(customer).map((option) => ({
          value: option.id,
          label: formatAddress(option),
          description: option.label,
        }))}
        value={addressId}
        footer={addButton}
        onSelect={onChange}
        onClose={closeSheet}
      />
      <AddressSheet
        isVisible={openSheet === 'add'}
        customerId={customer.id}
        addressId={null}
        onCreated={onChange}
        onClose={closeSheet}
      />
    </FieldFrame>
  );
}
