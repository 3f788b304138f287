import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MarkerVariant } from '../../../components/map/MarkerDot';
import { buildMapMarker } from '../../../containers/location/buildMapMarker';
import { SceneMap } from '../../../containers/location/SceneMap';
import { calculateDistanceM, type Coordinates } from '../../../domain/geography';
import { calculateBounds, type Bounds } from '../../../domain/mapViewport';
import {
  getLastVisitedPoint,
  isStopPending,
  isStopPlaced,
  isStopVisited,
  listNumberedStops,
  type RouteEnds,
  type Stop,
} from '../../../domain/routes/stops';
import { getStopNeighbourhood } from '../../../domain/routes/trips';
import { calculateNeighbourhoodCentres } from '../../../domain/savedAddresses';
import type { MapMarker } from '../../../platform/map/mapScene';
import { colors } from '../../../theme';

const MAX_LARGE_MARKER_COUNT = 15;

export interface RouteMapProps extends RouteEnds {
  stops: Stop[];
  currentOrderId?: string;
}

export function getMarkerVariant({ orderId, status, address }: Stop, currentOrderId?: string): MarkerVariant {
  if (status === 'cancelled') return 'removed';
  if (status !== 'pending') return status;
  if (orderId === currentOrderId) return 'current';
  return address?.isApproximate ? 'approximate' : 'pending';
}

/** Keeps its identity while the corners do, so that a map that the user has panned stays where it is. */
function useBounds(points: Coordinates[]): Bounds {
  const boundsJson = JSON.stringify(calculateBounds(points));
  return useMemo(() => JSON.parse(boundsJson) as Bounds, [boundsJson]);
}

function listPoints(...points: (Coordinates | null)[]): Coordinates[] {
  return points.filter((point) => point !== null);
}

/** At least one of `stops` must be placed. */
export function RouteMap({
  stops,
  start,
  end,
  currentOrderId,
  className,
}: RouteMapProps & { className: string }): ReactNode {
  const { t } = useTranslation();
  const numberedStops = listNumberedStops(stops);
  const placedStops = numberedStops.filter(isStopPlaced);
  const bounds = useBounds(listPoints(start, end, ...placedStops.map((stop) => stop.coordinates)));
  const markerSize = placedStops.length > MAX_LARGE_MARKER_COUNT ? 22 : 28;

  function buildStopMarker(stop: Stop & { coordinates: Coordinates }): MapMarker {
    const size = stop.orderId === currentOrderId ? 36 : markerSize;
    const label = String(numberedStops.indexOf(stop) + 1);
    const variant = getMarkerVariant(stop, currentOrderId);
    return buildMapMarker(stop.orderId, stop.coordinates, { variant, size, label });
  }

  const [visitedStops, pendingStops] = [placedStops.filter(isStopVisited), placedStops.filter(isStopPending)];
  const markers = [
    // A round trip from the plant has one marker for both ends.
    start &&
      (!end || calculateDistanceM(start, end) > 0) &&
      buildMapMarker('start', start, { variant: 'start', size: 18 }),
    end && buildMapMarker('end', end, { variant: 'plant', size: 26 }),
    ...visitedStops.map(buildStopMarker),
    // Reversed, so that where markers overlap the earlier stop has priority.
    ...pendingStops.map(buildStopMarker).reverse(),
  ].filter((marker) => !!marker);

  return (
    <SceneMap
      accessibilityLabel={t('routes.map')}
      bounds={bounds}
      markers={markers}
      lines={[
        { color: colors.icon, points: listPoints(start, ...visitedStops.map((stop) => stop.coordinates)) },
        {
          color: colors.primary,
          points: listPoints(
            getLastVisitedPoint(stops, start),
            ...pendingStops.map((stop) => stop.coordinates),
            end,
          ),
        },
      ]}
      captions={calculateNeighbourhoodCentres(
        placedStops.map((stop) => ({ ...stop.coordinates, neighbourhood: getStopNeighbourhood(stop) })),
      )}
      className={className}
    />
  );
}
