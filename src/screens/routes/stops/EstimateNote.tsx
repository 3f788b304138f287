import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import {
  estimateRoute,
  getLastVisitedPoint,
  isStopPending,
  isStopVisited,
  type RouteEnds,
  type Stop,
} from '../../../domain/routes/stops';
import { useFormat } from '../../../i18n';
import { formatDistance, formatDuration } from '../../../i18n/distances';

/** The distance and time that the pending stops take, and what the estimate rests on. */
export function EstimateNote({ stops, start, end }: RouteEnds & { stops: Stop[] }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const pendingStops = stops.filter(isStopPending);
  const { distanceM, durationS } = estimateRoute(pendingStops, {
    start: getLastVisitedPoint(stops, start),
    end,
  });
  if (pendingStops.length === 0 || distanceM === 0) return null;

  return (
    <Text variant="caption" weight="regular" color="muted" className="text-center">
      {t(stops.some(isStopVisited) ? 'routes.remainingEstimate' : 'routes.estimate', {
        distance: formatDistance(distanceM, language),
        duration: formatDuration(durationS, language),
      })}
    </Text>
  );
}
