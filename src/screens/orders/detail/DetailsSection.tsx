import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, ListCard, SectionLabel, Text, Touchable } from '../../../components';
import { AssignDriverSheet } from '../../../containers/orders/AssignDriverSheet';
import type { Order } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import { useListUsersQuery } from '../../../store/business/businessEndpoints';
import { useCanWrite } from '../../../store/session/sessionHooks';

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string | null | undefined;
  placeholder?: string;
  hasChevron?: boolean;
}

function DetailRow({ icon, label, value, placeholder, hasChevron }: DetailRowProps) {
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
      {hasChevron && <Icon name="chevron-forward" size={18} color="icon" />}
    </View>
  );
}

function DriverRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { data: users = [] } = useListUsersQuery(undefined);
  const canAssign = useCanWrite('assignDriver') && !order.isOpeningBalance;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const driverName = users.find(({ id }) => id === order.driverId)?.displayName;
  const row = (
    <DetailRow
      icon="car-outline"
      label={t('orderDetail.driver')}
      value={driverName}
      placeholder={t('orderDetail.notAssigned')}
      hasChevron={canAssign}
    />
  );
  if (!canAssign) return row;

  return (
    <>
      <Touchable accessibilityHint={t('assignment.assignDriver')} onPress={() => setIsSheetVisible(true)}>
        {row}
      </Touchable>
      <AssignDriverSheet
        orders={[order]}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function DetailsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const formatDay = (date: string) => formatRelativeDate(date, 'withWeekday');

  return (
    <>
      <SectionLabel label={t('orderDetail.details')} className="-mb-1 mt-1" />
      <ListCard>
        <DetailRow
          icon="calendar-outline"
          label={t(order.module === 'upholstery' ? 'plant.appointment' : 'orderForm.pickupDate')}
          value={[formatDay(order.pickupDate), order.appointmentTime].filter(Boolean).join(', ')}
        />
        <DetailRow
          icon="flag-outline"
          label={t('orderForm.deliveryDate')}
          value={order.deliveryDate && formatDay(order.deliveryDate)}
          placeholder={t('orderDetail.notPlanned')}
        />
        <DriverRow order={order} />
      </ListCard>
    </>
  );
}
