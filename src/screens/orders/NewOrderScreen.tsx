import { useNavigation, useRoute } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsWide } from '../../components';
import { PendingScreen } from '../../components/PendingScreen';
import type { LocalDate } from '../../domain/dates';
import { useGetOrderQuery } from '../../store/orders/orderEndpoints';
import { useToday } from '../../store/session/sessionHooks';
import type { AppNavigation, StackRoute } from '../../types/navigation';
import { buildCreateMutations } from './form/orderForm';
import { OrderFormView } from './form/OrderFormView';
import { useNewOrderValues } from './form/useNewOrderValues';
import { type OrderDraft, useOrderDraft } from './form/useOrderDraft';

/** A draft from an earlier day must not book a pickup in the past. */
function updatePickupDate(draft: OrderDraft, today: LocalDate): OrderDraft {
  return draft.values.pickupDate < today
    ? { ...draft, values: { ...draft.values, pickupDate: today } }
    : draft;
}

export function NewOrderScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { params } = useRoute<StackRoute<'NewOrder'>>();
  const isWide = useIsWide();
  const today = useToday();
  const { values, error, retry } = useNewOrderValues(params);
  const { restoredDraft, ...draftStorage } = useOrderDraft(
    params?.repeatOrderId ? `repeat:${params.repeatOrderId}` : (params?.customerId ?? 'new'),
  );
  // The app can be killed after the order was saved and before its draft was removed.
  const savedOrder = useGetOrderQuery(restoredDraft?.values.id ?? skipToken);

  function handleSaved(orderId: string) {
    if (isWide) navigation.popTo('Tabs', { screen: 'Orders', params: { orderId } });
    else navigation.replace('OrderDetail', { orderId });
  }

  if (!values || restoredDraft === undefined || savedOrder.isLoading) {
    return (
      <PendingScreen title={t('orders.newOrder')} onBack={navigation.goBack} error={error} onRetry={retry} />
    );
  }
  return (
    <OrderFormView
      defaultValues={values}
      draftStorage={{
        ...draftStorage,
        restoredDraft: restoredDraft && !savedOrder.data ? updatePickupDate(restoredDraft, today) : null,
      }}
      buildMutations={buildCreateMutations}
      onSaved={handleSaved}
    />
  );
}
