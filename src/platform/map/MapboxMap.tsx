import { Camera, LineLayer, MapView, MarkerView, setAccessToken, ShapeSource } from '@rnmapbox/maps';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import {
  buildLineFeatures,
  convertToPosition,
  MAP_LINE_WIDTH,
  MAP_PADDING,
  MAPBOX_STYLE_URL,
  type MapboxMapProps,
} from './mapScene';

const CAMERA_PADDING = {
  paddingTop: MAP_PADDING,
  paddingRight: MAP_PADDING,
  paddingBottom: MAP_PADDING,
  paddingLeft: MAP_PADDING,
};

export function MapboxMap({
  accessToken,
  bounds,
  markers,
  lines,
  onPress,
  onLoadError,
}: MapboxMapProps): ReactElement | null {
  const [isTokenSet, setIsTokenSet] = useState(false);
  const cameraBounds = useMemo(
    () => ({ sw: convertToPosition(bounds.southWest), ne: convertToPosition(bounds.northEast) }),
    [bounds],
  );

  // The native map view fails if it is created before the SDK has the token.
  useEffect(() => {
    setAccessToken(accessToken).then(() => setIsTokenSet(true), onLoadError);
  }, [accessToken, onLoadError]);

  if (!isTokenSet) return null;
  return (
    <MapView
      style={{ flex: 1 }}
      styleURL={MAPBOX_STYLE_URL}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      requestDisallowInterceptTouchEvent
      onMapLoadingError={onLoadError}
      onPress={({ geometry }) => {
        const [lng, lat] = geometry.coordinates as [number, number];
        onPress?.({ lat, lng });
      }}
    >
      <Camera bounds={cameraBounds} padding={CAMERA_PADDING} animationMode="none" />
      <ShapeSource id="lines" shape={buildLineFeatures(lines)}>
        <LineLayer
          id="lines"
          style={{ lineColor: ['get', 'color'], lineWidth: MAP_LINE_WIDTH, lineJoin: 'round' }}
        />
      </ShapeSource>
      {markers.map(({ id, coordinates, element }) => (
        <MarkerView key={id} coordinate={convertToPosition(coordinates)} allowOverlap pointerEvents="none">
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}
