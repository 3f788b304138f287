import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useFormat } from '../../i18n';
import { formatOrderTitle } from '../../i18n/orderText';
import { useGetOrderQuery } from '../../store/orders/orderEndpoints';

/** Follows the last measurement of an order. */
export function PriceSmsOffer({ orderId, className }: { orderId: string; className?: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const order = useGetOrderQuery(orderId).currentData?.order;
  if (!order) return null;

  return (
    <Notice
      icon="resize-outline"
      title={t('measuring.orderMeasured')}
      message={`${formatOrderTitle(t, order)} · ${formatMoney(order.total)}`}
      className={className}
    />
  );
}
