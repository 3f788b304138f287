import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, SplitView, useIsWide } from '../../../components';
import { isStopPlaced, listNumberedStops } from '../../../domain/routes/stops';
import { useAppDispatch } from '../../../store/hooks';
import { syncChanges } from '../../../store/sync/syncThunks';
import { RouteMap, type RouteMapProps } from './RouteMap';
import { useIsShortViewport } from './useIsShortViewport';

interface RouteLayoutProps extends ComponentProps<typeof Screen> {
  map: RouteMapProps;
  /** Without it, the map on a phone fills the top of the screen and the first child overlaps it. */
  aboveMap?: ReactNode;
}

/** A screen with a route's map: among the content on a phone, and beside it on a wide screen. */
export function RouteLayout({ map, aboveMap, children, ...screenProps }: RouteLayoutProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const isShortViewport = useIsShortViewport();
  const hasPlacedStops = listNumberedStops(map.stops).some(isStopPlaced);

  return (
    <SplitView
      list={
        <Screen {...screenProps} onRefresh={() => dispatch(syncChanges())}>
          {aboveMap}
          {!isWide && hasPlacedStops && (
            <RouteMap
              {...map}
              className={
                aboveMap ? 'h-56 rounded-card' : `-mx-5 -mb-6 -mt-4 ${isShortViewport ? 'h-40' : 'h-60'}`
              }
            />
          )}
          {children}
        </Screen>
      }
      detail={
        hasPlacedStops ? (
          <RouteMap {...map} className="flex-1" />
        ) : (
          <EmptyState
            icon="map-outline"
            tone="neutral"
            title={t('routes.emptyMapTitle')}
            message={t('routes.emptyMapMessage')}
          />
        )
      }
    />
  );
}
