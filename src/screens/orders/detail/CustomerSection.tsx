import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Icon, ListRow, Text } from '../../../components';
import { ContactButtons } from '../../../containers/customers/ContactButtons';
import { formatAddress } from '../../../domain/addresses';
import { formatPhoneNumber } from '../../../domain/phone';
import type { OrderEntry } from '../../../storage/orderQueries';

export function CustomerSection({ entry: { customer, address } }: { entry: OrderEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!customer) return null;
  const name = customer.name || t('orders.unknownCustomer');

  return (
    <Card padding="rows" className="pb-4 pt-1">
      <ListRow
        title={name}
        subtitle={[formatPhoneNumber(customer.phone), address && formatAddress(address)]
          .filter(Boolean)
          .join('\n')}
        leading={<Avatar name={name} />}
        hasChevron
        onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
      />
      {!!address?.directions && (
        <View className="mb-3 flex-row items-center gap-2 rounded-field bg-inset px-3 py-2">
          <Icon name="trail-sign-outline" size={16} color="secondary" />
          <Text variant="small" color="secondary" className="flex-1">
            {address.directions}
          </Text>
        </View>
      )}
      <ContactButtons customer={customer} address={address} />
    </Card>
  );
}
