import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../../components';
import { PaymentSheet } from '../../../containers/payment/PaymentSheet';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import { isPositiveMoney } from '../../../domain/money';
import { getAmountDue, hasUnmeasuredItems } from '../../../domain/orderSummary';
import { buildCompletionMutations } from '../../../domain/routes/routeMutations';
import { isStopPending, type RouteEntry, type Stop } from '../../../domain/routes/stops';
import { getStopName } from '../stops/routeText';
import { useRouteCommands } from '../useRouteCommands';
import { StopItemsSheet } from './StopItemsSheet';

interface StopCompletion {
  /** Asks for what the stop needs: its items, its payment or a confirmation. */
  completeStop: (stop: Stop) => Promise<void>;
  completionSheets: ReactNode;
}

export function useStopCompletion({ route, stops }: RouteEntry): StopCompletion {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const { trySave } = useRouteCommands();
  const itemsSheet = useSheetTarget<string>();
  const paymentSheet = useSheetTarget<string>();
  const itemsStop = stops.find((stop) => stop.orderId === itemsSheet.target);
  const paymentStop = stops.find((stop) => stop.orderId === paymentSheet.target);

  async function saveCompletion(stop: Stop): Promise<void> {
    const isSaved = await trySave(buildCompletionMutations(route.id, stop));
    itemsSheet.close();
    paymentSheet.close();
    if (isSaved) showSuccess(t('driving.stopDone', { name: getStopName(t, stop) }));
  }

  async function handOver(stop: Stop): Promise<void> {
    itemsSheet.close();
    if (isPositiveMoney(getAmountDue(stop.order))) return paymentSheet.open(stop.orderId);
    const isReturn = stop.order.stage === 'cancelled';
    const isConfirmed = await confirm({
      title: t(isReturn ? 'driving.returnTitle' : 'stageMoves.deliverTitle'),
      message: t('stageMoves.deliverMessage'),
      confirmLabel: t(isReturn ? 'driving.returnConfirm' : 'stageMoves.deliverConfirm'),
    });
    if (isConfirmed) await saveCompletion(stop);
  }

  async function completeStop(stop: Stop): Promise<void> {
    const needsMeasuring = stop.order.stage !== 'cancelled' && hasUnmeasuredItems(stop.order);
    if (stop.kind === 'pickup' || needsMeasuring) itemsSheet.open(stop.orderId);
    else await handOver(stop);
  }

  const completionSheets = (
    <>
      {itemsStop && (
        <StopItemsSheet
          // The office can cancel or complete the order while the sheet is open.
          isVisible={itemsSheet.isVisible && isStopPending(itemsStop)}
          stop={itemsStop}
          onConfirm={() => (itemsStop.kind === 'pickup' ? saveCompletion(itemsStop) : handOver(itemsStop))}
          onClose={itemsSheet.close}
        />
      )}
      {paymentStop && (
        <PaymentSheet
          isVisible={paymentSheet.isVisible}
          orderId={paymentStop.orderId}
          subtitle={t('driving.paymentSubtitle', { name: getStopName(t, paymentStop) })}
          followingMutations={buildCompletionMutations(route.id, paymentStop)}
          secondaryAction={{ label: t('driving.deliverUnpaid'), onPress: () => saveCompletion(paymentStop) }}
          onClose={paymentSheet.close}
        />
      )}
    </>
  );
  return { completeStop, completionSheets };
}
