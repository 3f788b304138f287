import { useTranslation } from 'react-i18next';

import { type ConfirmOptions, useConfirm, useToast } from '../../components';
import { isPositiveMoney } from '../../domain/money';
import type { MutationDraft } from '../../domain/mutations/applyMutation';
import { getAmountDue } from '../../domain/orderSummary';
import { buildStageMutations, isCompletedOnSite } from '../../domain/plant/stageAdvance';
import { needsMeasuring } from '../../domain/pricing';
import type { Order, OrderStage } from '../../domain/records';
import { getPreviousStage } from '../../domain/stages';
import { useFormat } from '../../i18n';
import { useSaveMutations } from '../../store/sync/syncHooks';

/** Resolves with whether the move was saved. `followingMutations` are queued in the same transaction. */
type MoveStage = (order: Order, to: OrderStage, followingMutations?: MutationDraft[]) => Promise<boolean>;

/** Moves an order after the warning or confirmation that the move needs, and shows the result. */
export function useStageMove(): MoveStage {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const confirm = useConfirm();
  const { showError, showSuccess } = useToast();
  const saveMutations = useSaveMutations();

  function buildCancelConfirmation({ module, stage, paid }: Order): ConfirmOptions {
    const returnMessage = module === 'carpet' && stage !== 'pickup' && t('stageMoves.cancelReturnMessage');
    const refundMessage =
      isPositiveMoney(paid) && t('stageMoves.cancelRefundMessage', { amount: formatMoney(paid) });
    return {
      title: t('stageMoves.cancelTitle'),
      message: [t('stageMoves.cancelMessage'), returnMessage, refundMessage].filter(Boolean).join(' '),
      confirmLabel: t('stageMoves.cancel'),
      cancelLabel: t('stageMoves.keepOrder'),
      isDestructive: true,
    };
  }

  function buildDeliverConfirmation(order: Order): ConfirmOptions {
    const amountDue = getAmountDue(order);
    const dueMessage =
      isPositiveMoney(amountDue) && t('stageMoves.deliverDueMessage', { amount: formatMoney(amountDue) });
    if (isCompletedOnSite(order)) {
      const chargeMessage = order.items.length === 0 ? t('plant.completeWithoutItems') : dueMessage;
      return {
        title: t('plant.completeTitle'),
        message: [t('plant.completeMessage'), chargeMessage].filter(Boolean).join(' '),
        confirmLabel: t('plant.completeConfirm'),
      };
    }
    return {
      title: t('stageMoves.deliverTitle'),
      message: dueMessage || t('stageMoves.deliverMessage'),
      confirmLabel: t('stageMoves.deliverConfirm'),
    };
  }

  function buildAdvanceWarning({ items }: Order): ConfirmOptions | null {
    const confirmLabel = t('common.continue');
    if (items.length === 0) {
      return { title: t('stageMoves.noItemsTitle'), message: t('stageMoves.noItemsMessage'), confirmLabel };
    }
    const count = items.filter(needsMeasuring).length;
    if (count === 0) return null;
    return {
      title: t('stageMoves.unmeasuredTitle', { count }),
      message: t('stageMoves.unmeasuredMessage'),
      confirmLabel,
    };
  }

  function buildConfirmation(order: Order, to: OrderStage): ConfirmOptions | null {
    if (to === 'cancelled') return buildCancelConfirmation(order);
    if (to === 'delivered') return buildDeliverConfirmation(order);
    if (to !== getPreviousStage(order.stage)) return buildAdvanceWarning(order);
    return {
      title: t('stageMoves.moveBackTitle', { stage: t(`stages.${to}`) }),
      message: t('stageMoves.moveBackMessage'),
      confirmLabel: t('stageMoves.moveBackConfirm'),
    };
  }

  return async (order, to, followingMutations = []) => {
    if (to === 'delivered' && order.items.some(needsMeasuring)) {
      showError(t('errors.items_not_measured'));
      return false;
    }
    const confirmation = buildConfirmation(order, to);
    if (confirmation && !(await confirm(confirmation))) return false;
    try {
      await saveMutations([...buildStageMutations(order, to), ...followingMutations]);
    } catch (error) {
      showError(error);
      return false;
    }
    showSuccess(t('stageMoves.moved', { stage: t(`stages.${to}`) }));
    return true;
  };
}
