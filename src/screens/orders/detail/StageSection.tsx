import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, StageProgress } from '../../../components';
import { RemainingItemsNotice } from '../../../containers/plant/RemainingItemsNotice';
import type { Order, OrderStage } from '../../../domain/records';
import { getNextStage, STAGE_SEQUENCE } from '../../../domain/stages';
import { useFormat } from '../../../i18n';

/** The day on which each stage was reached. Stages that a move back has undone have none. */
function getStageDates({ stage, stageEvents, pickupDate }: Order): [OrderStage, string][] {
  const reachedStages = STAGE_SEQUENCE.slice(0, STAGE_SEQUENCE.findIndex((step) => step === stage) + 1);
  return reachedStages.flatMap((step) => {
    const advance = stageEvents.findLast(({ from, to }) => to === step && to === getNextStage(from));
    const date = step === 'pickup' ? pickupDate : advance?.at;
    return date ? [[step, date]] : [];
  });
}

function StageSummary({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  if (order.stage === 'cancelled') {
    const cancellation = order.stageEvents.findLast(({ to }) => to === 'cancelled');
    return (
      <Notice
        tone="danger"
        title={t('stages.cancelled')}
        message={cancellation && formatDateTime(cancellation.at)}
      />
    );
  }
  const captions = Object.fromEntries(getStageDates(order).map(([stage, date]) => [stage, formatDate(date)]));
  if (order.deliveryDate && order.stage !== 'delivered')
    captions.delivered = t('orderDetail.plannedFor', { date: formatDate(order.deliveryDate) });
  return (
    <Card>
      <StageProgress stage={order.stage} captions={captions} />
    </Card>
  );
}

export function StageSection({ order }: { order: Order }): ReactNode {
  return (
    <>
      <StageSummary order={order} />
      <RemainingItemsNotice order={order} />
    </>
  );
}
