import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type SheetAction, useToast } from '../../../components';
import { useStageMove } from '../../../containers/orders/useStageMove';
import { useOpenLink } from '../../../containers/useOpenLink';
import { buildTrackingUrl } from '../../../domain/labels';
import type { Order } from '../../../domain/records';
import { getPreviousStage, isStageFinished } from '../../../domain/stages';
import { formatOrderTitle } from '../../../i18n/orderText';
import type { OrderEntry } from '../../../storage/orderQueries';
import { useBusiness, useCanWrite } from '../../../store/session/sessionHooks';

function useEditAction(order: Order): SheetAction | false {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    useCanWrite('editOrders') &&
    order.stage !== 'cancelled' && {
      label: t('orderDetail.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditOrder', { orderId: order.id }),
    }
  );
}

function useTrackingActions(order: Order): SheetAction[] {
  const { t } = useTranslation();
  const { showError, showSuccess } = useToast();
  const openLink = useOpenLink();
  const trackingUrl = buildTrackingUrl(useBusiness().trackingUrlPrefix, order.trackingToken);

  async function copyTrackingUrl() {
    if (await setStringAsync(trackingUrl)) showSuccess(t('orderDetail.trackingLinkCopied'));
    else showError(t('errors.unexpected_error'));
  }

  return [
    { label: t('orderDetail.copyTrackingLink'), icon: 'link-outline', onPress: copyTrackingUrl },
    { label: t('orderDetail.openTrackingPage'), icon: 'open-outline', onPress: () => openLink(trackingUrl) },
  ];
}

function useStageActions(order: Order): (SheetAction | false)[] {
  const { t } = useTranslation();
  const moveStage = useStageMove();
  const previousStage = getPreviousStage(order.stage);
  const canMoveBack = useCanWrite('moveStageBack') && previousStage !== null;
  const canCancel = useCanWrite('cancelOrder') && !isStageFinished(order.stage);
  return [
    canMoveBack && {
      label: t('stageMoves.moveBack', { stage: t(`stages.${previousStage}`) }),
      icon: 'arrow-undo-outline',
      onPress: () => moveStage(order, previousStage),
    },
    canCancel && {
      label: t('stageMoves.cancel'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => moveStage(order, 'cancelled'),
    },
  ];
}

export function OrderHeaderActions({ entry: { order, customer } }: { entry: OrderEntry }): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = [useEditAction(order), ...useTrackingActions(order), ...useStageActions(order)];
  if (order.isOpeningBalance) return null;

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isVisible={isMenuOpen}
        title={formatOrderTitle(t, order)}
        subtitle={customer?.name}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
