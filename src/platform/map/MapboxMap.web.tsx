import 'mapbox-gl/dist/mapbox-gl.css';

import { Map as MapboxGlMap, type GeoJSONSource } from 'mapbox-gl';
import { useEffect, useEffectEvent, useReducer, useRef, useState, type ReactElement } from 'react';

import type { Coordinates } from '../../domain/geography';
import {
  buildLineFeatures,
  convertToPosition,
  MAP_LINE_WIDTH,
  MAP_PADDING,
  MAPBOX_STYLE_URL,
  type MapboxMapProps,
  type MapMarker,
} from './mapScene';

const LINES_ID = 'lines';

function MarkerOverlay({ map, markers }: { map: MapboxGlMap; markers: MapMarker[] }): ReactElement {
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    map.on('move', renderAgain);
    return () => void map.off('move', renderAgain);
  }, [map]);

  return (
    <>
      {markers.map(({ id, coordinates, element }) => {
        const { x, y } = map.project(convertToPosition(coordinates));
        return (
          <div
            key={id}
            style={{
              position: 'absolute',
              left: x,
              top: y,
              transform: 'translate(-50%, -50%)',
              pointerEvents: 'none',
            }}
          >
            {element}
          </div>
        );
      })}
    </>
  );
}

function addLineLayer(map: MapboxGlMap): void {
  map.addSource(LINES_ID, { type: 'geojson', data: buildLineFeatures([]) });
  map.addLayer({
    id: LINES_ID,
    type: 'line',
    source: LINES_ID,
    layout: { 'line-join': 'round' },
    paint: { 'line-color': ['get', 'color'], 'line-width': MAP_LINE_WIDTH },
  });
}

/** Uses mapbox-gl itself, because the web build of @rnmapbox/maps has no line layer. */
export function MapboxMap({
  accessToken,
  bounds,
  markers,
  lines,
  onPress,
  onLoadError,
}: MapboxMapProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapboxGlMap | null>(null);
  const handlePress = useEffectEvent(({ lat, lng }: Coordinates) => onPress?.({ lat, lng }));

  useEffect(() => {
    if (!containerRef.current) return;
    const map = new MapboxGlMap({
      container: containerRef.current,
      accessToken,
      style: MAPBOX_STYLE_URL,
      dragRotate: false,
    });
    map.on('error', onLoadError);
    map.on('click', (event) => handlePress(event.lngLat));
    map.on('style.load', () => {
      addLineLayer(map);
      setLoadedMap(map);
    });
    return () => map.remove();
  }, [accessToken, onLoadError]);

  useEffect(() => {
    loadedMap?.fitBounds([convertToPosition(bounds.southWest), convertToPosition(bounds.northEast)], {
      padding: MAP_PADDING,
      animate: false,
    });
  }, [loadedMap, bounds]);

  useEffect(() => {
    (loadedMap?.getSource(LINES_ID) as GeoJSONSource | undefined)?.setData(buildLineFeatures(lines));
  }, [loadedMap, lines]);

  return (
    <>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />
      {loadedMap && <MarkerOverlay map={loadedMap} markers={markers} />}
    </>
  );
}
