import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormat } from '../../../i18n';
import { formatDistance } from '../../../i18n/distances';
import type { OptimiserOutcome } from './useOptimiser';

const MIN_REPORTED_SAVING_M = 10;

interface OptimiserNoticeProps {
  outcome: OptimiserOutcome | null;
  isSortedByDistance?: boolean;
}

export function OptimiserNotice({ outcome, isSortedByDistance = false }: OptimiserNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  if (!outcome) return null;
  if (outcome.status !== 'optimised') {
    return (
      <Notice
        tone="warning"
        title={t(`optimiser.${outcome.status}`)}
        message={t(isSortedByDistance ? 'optimiser.distanceOrderStays' : 'optimiser.orderStays')}
      />
    );
  }
  const title =
    outcome.savedM < MIN_REPORTED_SAVING_M
      ? t('optimiser.alreadyShortest')
      : t('optimiser.saved', { distance: formatDistance(outcome.savedM, language) });
  return <Notice tone="success" title={title} />;
}
