import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, useConfirm, useToast } from '../../../components';
import { PaymentSheet } from '../../../containers/payment/PaymentSheet';
import { getDisplayCode } from '../../../domain/labels';
import { isPositiveMoney } from '../../../domain/money';
import { getAmountDue, hasUnmeasuredItems } from '../../../domain/orderSummary';
import { listItemsLeftAtPlant } from '../../../domain/routes/loadCheck';
import { buildCompletionMutations, type VisitOutcome } from '../../../domain/routes/completion';
import { isStopPending, type RouteEntry, type Stop } from '../../../domain/routes/stops';
import { getStopName } from '../stops/routeText';
import { useRouteCommands } from '../useRouteCommands';
import { StopItemsSheet } from './StopItemsSheet';

interface StopCompletion {
  /** Asks for what the stop needs: its items, its payment or a confirmation. */
  completeStop: (stop: Stop) => unknown;
  completionSheets: ReactNode;
}

interface CompletionState {
  orderId?: string;
  openSheet?: 'items' | 'missingItems' | 'payment';
  outcome?: VisitOutcome;
}

export function useStopCompletion({ route, stops }: RouteEntry): StopCompletion {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const { trySave } = useRouteCommands();
  const [state, setState] = useState<CompletionState>({});
  const closeSheet = (): void => setState((previous) => ({ ...previous, openSheet: undefined }));

  async function saveCompletion(stop: Stop, outcome: VisitOutcome): Promise<void> {
    closeSheet();
    const isSaved = await trySave(buildCompletionMutations(route.id, stop, outcome));
    if (isSaved) showSuccess(t('driving.stopDone', { name: getStopName(t, stop) }));
  }

  async function handOver(stop: Stop, outcome: VisitOutcome): Promise<void> {
    const { orderId, order } = stop;
    const isLoadedOnly = outcome === 'loadedItemsDelivered';
    const isReturn = order.stage === 'cancelled';
    if (!isReturn && !isLoadedOnly && hasUnmeasuredItems(order))
      return setState({ orderId, openSheet: 'items' });
    if (isPositiveMoney(getAmountDue(order))) return setState({ orderId, openSheet: 'payment', outcome });
    closeSheet();
    const isConfirmed =
      isLoadedOnly ||
      (await confirm({
        title: t(isReturn ? 'driving.returnTitle' : 'stageMoves.deliverTitle'),
        message: t('stageMoves.deliverMessage'),
        confirmLabel: t(isReturn ? 'driving.returnConfirm' : 'stageMoves.deliverConfirm'),
      }));
    if (isConfirmed) await saveCompletion(stop, outcome);
  }

  function completeStop(stop: Stop): unknown {
    const { orderId } = stop;
    if (stop.kind === 'pickup') return setState({ orderId, openSheet: 'items' });
    if (listItemsLeftAtPlant(stop).length > 0) return setState({ orderId, openSheet: 'missingItems' });
    return handOver(stop, 'delivered');
  }

  function renderSheets(stop: Stop): ReactNode {
    const name = getStopName(t, stop);
    const { outcome = 'delivered' } = state;
    return (
      <>
        <StopItemsSheet
          // The office can cancel or complete the order while the sheet is open.
          isVisible={state.openSheet === 'items' && isStopPending(stop)}
          stop={stop}
          onPickUp={() => saveCompletion(stop, 'pickedUp')}
          onHandOver={() => handOver(stop, 'delivered')}
          onClose={closeSheet}
        />
        <ActionSheet
          isVisible={state.openSheet === 'missingItems'}
          title={t('driving.notLoadedTitle')}
          subtitle={t('loadCheck.missingCodes', {
            codes: listItemsLeftAtPlant(stop).map(getDisplayCode).join(', '),
          })}
          actions={[
            {
              label: t('driving.handOverLoaded'),
              icon: 'remove-circle-outline',
              onPress: () => handOver(stop, 'loadedItemsDelivered'),
            },
            {
              label: t('driving.handOverAll'),
              icon: 'checkmark-done',
              onPress: () => handOver(stop, 'delivered'),
            },
          ]}
          onClose={closeSheet}
        />
        <PaymentSheet
          isVisible={state.openSheet === 'payment'}
          orderId={stop.orderId}
          subtitle={t(
            outcome === 'loadedItemsDelivered' ? 'driving.partialPaymentSubtitle' : 'driving.paymentSubtitle',
            {
              name,
            },
          )}
          followingMutations={buildCompletionMutations(route.id, stop, outcome)}
          secondaryAction={{
            label: t('driving.deliverUnpaid'),
            onPress: () => saveCompletion(stop, outcome),
          }}
          onClose={closeSheet}
        />
      </>
    );
  }

  const activeStop = stops.find((stop) => stop.orderId === state.orderId);
  return { completeStop, completionSheets: activeStop && renderSheets(activeStop) };
}
