import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, useConfirm, useToast } from '../../../components';
import { PaymentSheet } from '../../../containers/payment/PaymentSheet';
import { getDisplayCode } from '../../../domain/labels';
import { isPositiveMoney } from '../../../domain/money';
import { getAmountDue, hasUnmeasuredItems } from '../../../domain/orderSummary';
import { listItemsLeftAtPlant } from '../../../domain/routes/loadCheck';
import { buildCompletionMutations } from '../../../domain/routes/routeMutations';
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
  isLoadedOnly?: boolean;
}

export function useStopCompletion({ route, stops }: RouteEntry): StopCompletion {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const { trySave } = useRouteCommands();
  const [state, setState] = useState<CompletionState>({});
  const closeSheet = (): void => setState((previous) => ({ ...previous, openSheet: undefined }));

  async function saveCompletion(stop: Stop, isLoadedOnly = false): Promise<void> {
    closeSheet();
    const isSaved = await trySave(buildCompletionMutations(route.id, stop, isLoadedOnly));
    if (isSaved) showSuccess(t('driving.stopDone', { name: getStopName(t, stop) }));
  }

  async function handOver(stop: Stop, isLoadedOnly: boolean): Promise<void> {
    const { orderId, order } = stop;
    const isReturn = order.stage === 'cancelled';
    if (!isReturn && !isLoadedOnly && hasUnmeasuredItems(order))
      return setState({ orderId, openSheet: 'items' });
    if (isPositiveMoney(getAmountDue(order)))
      return setState({ orderId, openSheet: 'payment', isLoadedOnly });
    closeSheet();
    const isConfirmed =
      isLoadedOnly ||
      (await confirm({
        title: t(isReturn ? 'driving.returnTitle' : 'stageMoves.deliverTitle'),
        message: t('stageMoves.deliverMessage'),
        confirmLabel: t(isReturn ? 'driving.returnConfirm' : 'stageMoves.deliverConfirm'),
      }));
    if (isConfirmed) await saveCompletion(stop, isLoadedOnly);
  }

  function completeStop(stop: Stop): unknown {
    const { orderId } = stop;
    if (stop.kind === 'pickup') return setState({ orderId, openSheet: 'items' });
    if (listItemsLeftAtPlant(stop).length > 0) return setState({ orderId, openSheet: 'missingItems' });
    return handOver(stop, false);
  }

  function renderSheets(stop: Stop): ReactNode {
    const name = getStopName(t, stop);
    return (
      <>
        <StopItemsSheet
          // The office can cancel or complete the order while the sheet is open.
          isVisible={state.openSheet === 'items' && isStopPending(stop)}
          stop={stop}
          onConfirm={() => (stop.kind === 'pickup' ? saveCompletion(stop) : handOver(stop, false))}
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
              onPress: () => handOver(stop, true),
            },
            { label: t('driving.handOverAll'), icon: 'checkmark-done', onPress: () => handOver(stop, false) },
          ]}
          onClose={closeSheet}
        />
        <PaymentSheet
          isVisible={state.openSheet === 'payment'}
          orderId={stop.orderId}
          subtitle={t(state.isLoadedOnly ? 'driving.partialPaymentSubtitle' : 'driving.paymentSubtitle', {
            name,
          })}
          followingMutations={buildCompletionMutations(route.id, stop, state.isLoadedOnly)}
          secondaryAction={{
            label: t('driving.deliverUnpaid'),
            onPress: () => saveCompletion(stop, state.isLoadedOnly),
          }}
          onClose={closeSheet}
        />
      </>
    );
  }

  const activeStop = stops.find((stop) => stop.orderId === state.orderId);
  return { completeStop, completionSheets: activeStop && renderSheets(activeStop) };
}
