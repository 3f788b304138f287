import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderStage } from '../domain/records';
import type { Tone } from '../theme';
import { Pill } from './Pill';

export const STAGE_TONES: Record<OrderStage, Tone> = {
  pickup: 'warning',
  washing: 'info',
  distribution: 'accent',
  delivered: 'success',
  cancelled: 'danger',
};

export function StageBadge({ stage }: { stage: OrderStage }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`stages.${stage}`)} tone={STAGE_TONES[stage]} />;
}
