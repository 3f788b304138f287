import { Component, lazy, Suspense, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { MapPlot, type MapPlotProps } from '../../components/map/MapPlot';
import type { AddressLocation } from '../../domain/geography';
import { useDependencies } from '../../store/hooks';
import { useIsOnline } from '../../store/sync/syncHooks';

const MapboxMap = lazy(async () => ({ default: (await import('../../platform/map/MapboxMap')).MapboxMap }));

class ErrorBoundary extends Component<{ fallback: ReactNode; children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? this.props.fallback : this.props.children;
  }
}

interface SceneMapProps extends Omit<MapPlotProps, 'onPress'> {
  accessibilityLabel: string;
  /** The plot has no streets, so a point picked on it is approximate. */
  onPick?: (location: AddressLocation) => void;
  /** Must give the map its height. */
  className: string;
}

export function useHasStreetMap(): boolean {
  const { mapboxAccessToken } = useDependencies();
  return useIsOnline() && !!mapboxAccessToken;
}

/** Mapbox when it has a token and a connection and loads; otherwise the drawn plot. */
export function SceneMap({
  accessibilityLabel,
  onPick,
  className,
  captions,
  zoomTarget,
  ...scene
}: SceneMapProps): ReactElement {
  const { mapboxAccessToken } = useDependencies();
  const hasStreetMap = useHasStreetMap();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const handleLoadError = useCallback(() => setHasLoadFailed(true), []);

  const plot = (
    <MapPlot
      {...scene}
      captions={captions}
      zoomTarget={zoomTarget}
      onPress={onPick && ((coordinates) => onPick({ ...coordinates, isApproximate: true }))}
    />
  );
  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      className={`overflow-hidden bg-primary-tint ${className}`}
    >
      {hasStreetMap && !hasLoadFailed ? (
        <ErrorBoundary fallback={plot}>
          <Suspense fallback={plot}>
            <MapboxMap
              {...scene}
              accessToken={mapboxAccessToken}
              onPress={(coordinates) => onPick?.({ ...coordinates, isApproximate: false })}
              onLoadError={handleLoadError}
            />
          </Suspense>
        </ErrorBoundary>
      ) : (
        plot
      )}
    </View>
  );
}
