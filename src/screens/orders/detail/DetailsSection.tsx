import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, ListCard, SectionLabel, Text, Touchable } from '../../../components';
import { AssignDriverSheet } from '../../../containers/orders/AssignDriverSheet';
import { OrderDatePicker } from '../../../containers/orders/OrderDatePicker';
import { hasDeliveryVisit, isVisitPending, type OrderDateField } from '../../../domain/orderDates';
import type { Order } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import { getPickupDateLabel } from '../../../i18n/orderText';
import { useListUsersQuery } from '../../../store/business/businessEndpoints';
import { useCanWrite } from '../../../store/session/sessionHooks';

const DATE_FIELDS = ['pickupDate', 'deliveryDate'] as const;

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string | null | undefined;
  placeholder?: string;
  accessibilityHint?: string;
  /** Omit it for a value that the user cannot change. */
  onPress?: () => void;
}

function DetailRow({ icon, label, value, placeholder, accessibilityHint, onPress }: DetailRowProps) {
  const row = (
    <View className="min-h-12 flex-row items-center gap-2.5 py-2">
      <Icon name={icon} size={18} color="muted" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2.5">
        <Text variant="small" color="secondary">
          {label}
        </Text>
        <Text variant={value ? 'label' : 'small'} color={value ? 'main' : 'muted'} className="shrink">
          {value || placeholder}
        </Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="icon" />}
    </View>
  );
  if (!onPress) return row;
  return (
    <Touchable accessibilityHint={accessibilityHint} onPress={onPress}>
      {row}
    </Touchable>
  );
}

export function DetailsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { data: users = [] } = useListUsersQuery(undefined);
  const canEdit = useCanWrite('editOrders');
  const canAssign = useCanWrite('assignDriver');
  const [openSheet, setOpenSheet] = useState<OrderDateField | 'driver' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const formatDay = (date: string) => formatRelativeDate(date, 'withWeekday');
  const getDateHandler = (field: OrderDateField) =>
    canEdit && isVisitPending(order, field) ? () => setOpenSheet(field) : undefined;

  return (
    <>
      <SectionLabel label={t('orderDetail.details')} className="-mb-1 mt-1" />
      <ListCard>
        <DetailRow
          icon="calendar-outline"
          label={getPickupDateLabel(t, order.module)}
          value={[formatDay(order.pickupDate), order.appointmentTime].filter(Boolean).join(', ')}
          onPress={getDateHandler('pickupDate')}
        />
        {hasDeliveryVisit(order) && (
          <DetailRow
            icon="flag-outline"
            label={t('orderForm.deliveryDate')}
            value={order.deliveryDate && formatDay(order.deliveryDate)}
            placeholder={t('orderDetail.notPlanned')}
            onPress={getDateHandler('deliveryDate')}
          />
        )}
        <DetailRow
          icon="car-outline"
          label={t('orderDetail.driver')}
          value={users.find(({ id }) => id === order.driverId)?.displayName}
          placeholder={t('orderDetail.notAssigned')}
          accessibilityHint={t('assignment.assignDriver')}
          onPress={canAssign ? () => setOpenSheet('driver') : undefined}
        />
      </ListCard>
      {DATE_FIELDS.map((field) => (
        <OrderDatePicker
          key={field}
          orders={[order]}
          field={field}
          isVisible={openSheet === field}
          onClose={closeSheet}
        />
      ))}
      {canAssign && (
        <AssignDriverSheet orders={[order]} isVisible={openSheet === 'driver'} onClose={closeSheet} />
      )}
    </>
  );
}
