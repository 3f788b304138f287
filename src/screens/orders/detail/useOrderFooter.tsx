import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, ActionFooter, Button } from '../../../components';
import { useStageMove } from '../../../containers/orders/useStageMove';
import { isPositiveMoney } from '../../../domain/money';
import { getAmountDue, isOrderToReturn } from '../../../domain/orderSummary';
import { isCompletedOnSite } from '../../../domain/plant/stageAdvance';
import type { Order } from '../../../domain/records';
import { getNextStage } from '../../../domain/stages';
import type { OrderEntry } from '../../../storage/orderQueries';
import { useCanWrite } from '../../../store/session/sessionHooks';
import { useRepeatAction } from './useRepeatAction';

function useNextAction(order: Order): Action | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moveStage = useStageMove();
  const { stage } = order;
  const nextStage = getNextStage(stage);
  if (!useCanWrite('advanceStage')) return null;

  if (isOrderToReturn(order)) {
    return {
      label: t('handOver.titles.return'),
      onPress: () => navigation.navigate('HandOver', { orderId: order.id }),
    };
  }
  if (isCompletedOnSite(order))
    return { label: t('plant.complete'), onPress: () => moveStage(order, 'delivered') };
  if (nextStage === null || stage === 'delivered' || stage === 'cancelled') return null;
  return { label: t(`stageMoves.advanceFrom.${stage}`), onPress: () => moveStage(order, nextStage) };
}

/** Returns null when the user has no next action on `order`, so that the screen shows no footer. */
export function useOrderFooter(entry: OrderEntry, onTakePayment: () => void): ReactElement | null {
  const { order } = entry;
  const { t } = useTranslation();
  const nextAction = useNextAction(order);
  const canPay = useCanWrite('recordPayment') && isPositiveMoney(getAmountDue(order));
  const repeatAction = useRepeatAction(entry);
  if (!nextAction && !canPay && !repeatAction) return null;

  return (
    <ActionFooter>
      {repeatAction && !nextAction && <Button {...repeatAction} variant="secondary" />}
      {canPay && (
        <Button
          label={t('paymentSheet.title')}
          variant={nextAction ? 'secondary' : 'primary'}
          onPress={onTakePayment}
        />
      )}
      {nextAction && <Button {...nextAction} variant="dark" />}
    </ActionFooter>
  );
}
