import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice } from '../../components';
import { hasUnmeasuredItems } from '../../domain/orderSummary';
import { useFormat } from '../../i18n';
import { formatOrderTitle } from '../../i18n/orderText';
import { useGetOrderQuery } from '../../store/orders/orderEndpoints';
import { useCanWrite } from '../../store/session/sessionHooks';
import { SmsSheet } from '../SmsSheet';

/** Follows the last measurement of an order. It does not offer an SMS that was sent automatically. */
export function PriceSmsOffer({
  orderId,
  className = '',
}: {
  orderId: string;
  className?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const order = useGetOrderQuery(orderId).currentData?.order;
  const canSend = useCanWrite('sendSms');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // The cached order has the previous total until the query runs again after the save.
  if (!order || hasUnmeasuredItems(order)) return null;
  const isSent = order.smsLogs.some(
    ({ templateType, status }) => templateType === 'priceMeasured' && status !== 'failed',
  );

  return (
    <View className={`gap-2 ${className}`}>
      <Notice
        icon="resize-outline"
        title={t('measuring.orderMeasured')}
        message={`${formatOrderTitle(t, order)} · ${formatMoney(order.total)}`}
      />
      {canSend && !isSent && (
        <Button
          variant="secondary"
          size="small"
          icon="chatbubble-outline"
          label={t('measuring.sendPriceSms')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <SmsSheet
        isVisible={isSheetVisible}
        orderId={orderId}
        templateType="priceMeasured"
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
