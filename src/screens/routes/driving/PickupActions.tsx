import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, FilterChip, Notice } from '../../../components';
import { PaymentSheet } from '../../../containers/payment/PaymentSheet';
import { usePrint } from '../../../containers/printing/usePrint';
import { isPositiveMoney } from '../../../domain/money';
import { getAmountDue } from '../../../domain/orderSummary';
import { buildLabelsRequest } from '../../../domain/printRequests';
import type { Order } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import { usePrinterSettings } from '../../../store/printing/printingHooks';

/** What a driver may do at the door before confirming a pickup. */
export function PickupActions({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { pairedPrinter, automaticPrinting } = usePrinterSettings();
  const print = usePrint();
  const [isTakingDeposit, setIsTakingDeposit] = useState(false);
  const labelsRequest = buildLabelsRequest(order);
  // Confirming the pickup would print each label a second time.
  const printsAutomatically =
    !!pairedPrinter && automaticPrinting[order.module === 'carpet' ? 'pickupLabels' : 'upholsteryLabels'];

  return (
    <>
      {isPositiveMoney(order.paid) && (
        <Notice tone="success" title={t('driving.depositTaken', { amount: formatMoney(order.paid) })} />
      )}
      <ChipRow wraps>
        <FilterChip
          icon="camera-outline"
          label={t('driving.takePhoto')}
          onPress={() => navigation.navigate('MediaCapture', { orderId: order.id })}
        />
        {!printsAutomatically && labelsRequest.itemIds.length > 0 && (
          <FilterChip
            icon="pricetags-outline"
            label={t('driving.printLabels')}
            onPress={() => print(labelsRequest)}
          />
        )}
        {isPositiveMoney(getAmountDue(order)) && (
          <FilterChip
            icon="cash-outline"
            label={t('driving.takeDeposit')}
            onPress={() => setIsTakingDeposit(true)}
          />
        )}
      </ChipRow>
      <PaymentSheet
        isVisible={isTakingDeposit}
        orderId={order.id}
        onClose={() => setIsTakingDeposit(false)}
      />
    </>
  );
}
