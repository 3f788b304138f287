import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../../components';
import { PaymentSheet } from '../../../containers/payment/PaymentSheet';
import { isPositiveMoney } from '../../../domain/money';
import type { MutationDraft } from '../../../domain/mutations/applyMutation';
import { getAmountDue, hasUnmeasuredItems } from '../../../domain/orderSummary';
import {
  buildDeliveryMutations,
  buildPickupMutations,
  listDeliveryScopes,
  listItemsInScope,
  type DeliveryScope,
} from '../../../domain/routes/completion';
import { isStopPending, type RouteEntry, type Stop } from '../../../domain/routes/stops';
import { getStopName } from '../stops/routeText';
import { useRouteCommands } from '../useRouteCommands';
import { DeliveryScopeSheet } from './DeliveryScopeSheet';
import { StopItemsSheet } from './StopItemsSheet';

interface StopCompletion {
  /** Asks for what the stop needs: its items, its payment or a confirmation. */
  completeStop: (stop: Stop) => unknown;
  completionSheets: ReactNode;
}

interface CompletionState {
  orderId?: string;
  openSheet?: 'items' | 'scope' | 'payment';
  scope?: DeliveryScope;
}

export function useStopCompletion({ route, stops }: RouteEntry): StopCompletion {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const { trySave } = useRouteCommands();
  const [state, setState] = useState<CompletionState>({});
  const closeSheet = (): void => setState((previous) => ({ ...previous, openSheet: undefined }));

  async function saveCompletion(stop: Stop, mutations: MutationDraft[]): Promise<void> {
    closeSheet();
    if (await trySave(mutations)) showSuccess(t('driving.stopDone', { name: getStopName(t, stop) }));
  }

  async function deliverItems(stop: Stop, scope: DeliveryScope): Promise<void> {
    const { orderId, order } = stop;
    const isReturn = order.stage === 'cancelled';
    if (!isReturn && hasUnmeasuredItems({ items: listItemsInScope(order, scope) }))
      return setState({ orderId, openSheet: 'items', scope });
    if (isPositiveMoney(getAmountDue(order))) return setState({ orderId, openSheet: 'payment', scope });
    closeSheet();
    const isConfirmed =
      scope !== 'allItems' ||
      (await confirm({
        title: t(isReturn ? 'driving.returnTitle' : 'stageMoves.deliverTitle'),
        message: t('stageMoves.deliverMessage'),
        confirmLabel: t(isReturn ? 'driving.returnConfirm' : 'stageMoves.deliverConfirm'),
      }));
    if (isConfirmed) await saveCompletion(stop, buildDeliveryMutations(route.id, stop, scope));
  }

  function completeStop(stop: Stop): unknown {
    const { orderId } = stop;
    if (stop.kind === 'pickup') return setState({ orderId, openSheet: 'items' });
    if (listDeliveryScopes(stop.order).length > 1) return setState({ orderId, openSheet: 'scope' });
    return deliverItems(stop, 'allItems');
  }

  function renderSheets(stop: Stop): ReactNode {
    const { openSheet, scope = 'allItems' } = state;
    const deliveryMutations = buildDeliveryMutations(route.id, stop, scope);
    const subtitleKey = scope === 'allItems' ? 'driving.paymentSubtitle' : 'driving.partialPaymentSubtitle';
    return (
      <>
        <StopItemsSheet
          // The office can cancel or complete the order while the sheet is open.
          isVisible={openSheet === 'items' && isStopPending(stop)}
          stop={stop}
          scope={scope}
          onPickUp={() => saveCompletion(stop, buildPickupMutations(route.id, stop))}
          onHandOver={() => deliverItems(stop, scope)}
          onClose={closeSheet}
        />
        <DeliveryScopeSheet
          isVisible={openSheet === 'scope'}
          order={stop.order}
          onSelect={(selectedScope) => deliverItems(stop, selectedScope)}
          onClose={closeSheet}
        />
        <PaymentSheet
          isVisible={openSheet === 'payment'}
          orderId={stop.orderId}
          subtitle={t(subtitleKey, { name: getStopName(t, stop) })}
          followingMutations={deliveryMutations}
          secondaryAction={{
            label: t('driving.deliverUnpaid'),
            onPress: () => saveCompletion(stop, deliveryMutations),
          }}
          onClose={closeSheet}
        />
      </>
    );
  }

  const activeStop = stops.find((stop) => stop.orderId === state.orderId);
  return { completeStop, completionSheets: activeStop && renderSheets(activeStop) };
}
