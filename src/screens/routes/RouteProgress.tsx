import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuotaMeter } from '../../components';
import { isStopVisited, listNumberedStops, type Stop } from '../../domain/routes/stops';

export function RouteProgress({ stops }: { stops: Stop[] }): ReactNode {
  const { t } = useTranslation();
  const total = listNumberedStops(stops).length;
  const visitedCount = stops.filter(isStopVisited).length;
  const skippedCount = stops.filter((stop) => stop.status === 'skipped').length;

  return (
    <QuotaMeter
      variant="progress"
      label={t('routes.progress', { visitedCount, count: total })}
      detail={skippedCount > 0 ? t('routes.skippedCount', { count: skippedCount }) : undefined}
      used={visitedCount}
      total={total}
    />
  );
}
