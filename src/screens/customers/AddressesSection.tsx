import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListCard, ListRow, SectionLabel, Text } from '../../components';
import { AddressSheet } from '../../containers/customers/AddressSheet';
import { useSheetTarget } from '../../containers/useSheetTarget';
import { formatAddress, listActiveAddresses } from '../../domain/addresses';
import type { Customer } from '../../domain/records';
import { useCanWrite } from '../../store/session/sessionHooks';

export function AddressesSection({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const canEdit = useCanWrite('editCustomers');
  const addressSheet = useSheetTarget<string>();
  const addresses = listActiveAddresses(customer);

  return (
    <>
      <SectionLabel label={t('addresses.title')} className="-mb-1 mt-1" />
      <ListCard>
        {addresses.map((address) => (
          <ListRow
            key={address.id}
            title={address.label || t('addresses.text')}
            subtitle={[formatAddress(address), address.directions].filter(Boolean).join('\n')}
            leading={<IconTile icon="location-outline" tone="info" />}
            hasChevron={canEdit}
            onPress={canEdit ? () => addressSheet.open(address.id) : undefined}
          />
        ))}
        {addresses.length === 0 && (
          <Text variant="small" color="muted" className="py-4">
            {t('addresses.empty')}
          </Text>
        )}
        {canEdit && (
          <Button
            label={t('addresses.add')}
            variant="text"
            size="small"
            icon="add"
            onPress={() => addressSheet.open(null)}
          />
        )}
      </ListCard>
      <AddressSheet
        isVisible={addressSheet.isVisible}
        customerId={customer.id}
        addressId={addressSheet.target}
        onClose={addressSheet.close}
      />
    </>
  );
}
