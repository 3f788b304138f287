import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, ListCard, SectionLabel, Text } from '../../../components';
import type { Order } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import { useListUsersQuery } from '../../../store/business/businessEndpoints';

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string | null | undefined;
  placeholder?: string;
}

function DetailRow({ icon, label, value, placeholder }: DetailRowProps) {
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 py-2">
      <Icon name={icon} size={18} color="muted" />
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text
        variant={value ? 'label' : 'small'}
        color={value ? 'main' : 'muted'}
        className="flex-1 text-right"
      >
        {value || placeholder}
      </Text>
    </View>
  );
}

export function DetailsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { data: users = [] } = useListUsersQuery(undefined);
  const formatDay = (date: string) => formatRelativeDate(date, 'withWeekday');

  return (
    <>
      <SectionLabel label={t('orderDetail.details')} className="-mb-1 mt-1" />
      <ListCard>
        <DetailRow
          icon="calendar-outline"
          label={t('orderForm.pickupDate')}
          value={[formatDay(order.pickupDate), order.appointmentTime].filter(Boolean).join(', ')}
        />
        <DetailRow
          icon="flag-outline"
          label={t('orderForm.deliveryDate')}
          value={order.deliveryDate && formatDay(order.deliveryDate)}
          placeholder={t('orderDetail.notPlanned')}
        />
        <DetailRow
          icon="car-outline"
          label={t('orderDetail.driver')}
          value={users.find(({ id }) => id === order.driverId)?.displayName}
          placeholder={t('orderDetail.notAssigned')}
        />
      </ListCard>
    </>
  );
}
