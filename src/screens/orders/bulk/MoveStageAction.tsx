import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, useConfirm, useToast, type SheetAction } from '../../../components';
import { isPositiveMoney, sumMoney } from '../../../domain/money';
import { getAmountDue, hasUnmeasuredItems } from '../../../domain/orderSummary';
import { buildStageMutations, canAdvanceTo } from '../../../domain/plant/stageAdvance';
import type { Order } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import { useSaveMutations } from '../../../store/sync/syncHooks';
import type { BulkActionProps } from './bulkAction';

const TARGET_STAGES = [
  { stage: 'washing', icon: 'water-outline' },
  { stage: 'distribution', icon: 'car-outline' },
  { stage: 'delivered', icon: 'checkmark-done-outline' },
] as const;

type TargetStage = (typeof TARGET_STAGES)[number]['stage'];

export function MoveStageAction({ orders, onDone }: BulkActionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const confirm = useConfirm();
  const { showError, showSuccess } = useToast();
  const saveMutations = useSaveMutations();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function listWarnings(movedOrders: Order[], to: TargetStage): string[] {
    const amountDue = sumMoney(movedOrders.map(getAmountDue));
    const unmeasuredCount = movedOrders.filter(hasUnmeasuredItems).length;
    const skippedCount = orders.length - movedOrders.length;
    return [
      to === 'delivered' &&
        isPositiveMoney(amountDue) &&
        t('bulk.amountDue', { amount: formatMoney(amountDue) }),
      unmeasuredCount > 0 && t('bulk.unmeasured', { count: unmeasuredCount }),
      skippedCount > 0 && t('bulk.skipped', { count: skippedCount }),
    ].filter((warning) => warning !== false);
  }

  async function moveOrders(movedOrders: Order[], to: TargetStage): Promise<void> {
    const values = { count: movedOrders.length, stage: t(`stages.${to}`) };
    const warnings = listWarnings(movedOrders, to);
    const confirmation = {
      title: t('bulk.moveTitle', values),
      message: warnings.join(' '),
      confirmLabel: t('bulk.moveConfirm'),
    };
    if ((to === 'delivered' || warnings.length > 0) && !(await confirm(confirmation))) return;
    await saveMutations(movedOrders.flatMap((order) => buildStageMutations(order, to)));
    showSuccess(t('bulk.moved', values));
    onDone();
  }

  const actions = TARGET_STAGES.flatMap(({ stage, icon }): SheetAction[] => {
    const movedOrders = orders.filter((order) => canAdvanceTo(order, stage));
    if (movedOrders.length === 0) return [];
    const description = t('bulk.orderCount', { count: movedOrders.length });
    return [
      {
        label: t(`stages.${stage}`),
        description,
        icon,
        onPress: () => moveOrders(movedOrders, stage).catch(showError),
      },
    ];
  });

  return (
    <>
      <Button
        label={t('bulk.moveStage')}
        variant="dark"
        isDisabled={orders.length === 0}
        onPress={() => (actions.length > 0 ? setIsSheetVisible(true) : showError(t('bulk.nothingToMove')))}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('bulk.moveStage')}
        subtitle={t('bulk.moveHint')}
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
