import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter, Button } from '../../../components';
import { useStageMove } from '../../../containers/orders/useStageMove';
import { isPositiveMoney } from '../../../domain/money';
import { getAmountDue } from '../../../domain/orderSummary';
import type { Order } from '../../../domain/records';
import { getNextStage } from '../../../domain/stages';
import { useCanWrite } from '../../../store/session/sessionHooks';

/** Returns null when the user has no next action on `order`, so that the screen shows no footer. */
export function useOrderFooter(order: Order, onTakePayment: () => void): ReactElement | null {
  const { t } = useTranslation();
  const moveStage = useStageMove();
  const { stage } = order;
  const nextStage = getNextStage(stage);
  const canAdvance =
    useCanWrite('advanceStage') && nextStage !== null && stage !== 'delivered' && stage !== 'cancelled';
  const canPay = useCanWrite('recordPayment') && isPositiveMoney(getAmountDue(order));
  if (!canAdvance && !canPay) return null;

  return (
    <ActionFooter>
      {canPay && (
        <Button
          label={t('paymentSheet.title')}
          variant={canAdvance ? 'secondary' : 'primary'}
          onPress={onTakePayment}
        />
      )}
      {canAdvance && (
        <Button
          label={t(`stageMoves.advanceFrom.${stage}`)}
          variant="dark"
          onPress={() => moveStage(order, nextStage)}
        />
      )}
    </ActionFooter>
  );
}
