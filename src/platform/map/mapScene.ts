import type { ReactElement } from 'react';

import type { Coordinates } from '../../domain/geography';
import type { Bounds } from '../../domain/mapViewport';

export const MAP_PADDING = 36;
export const MAP_LINE_WIDTH = 3;
export const MAPBOX_STYLE_URL = 'mapbox://styles/mapbox/streets-v12';

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** The diameter of `element`. */
  size: number;
  /** Drawn centred on `coordinates`. */
  element: ReactElement;
}

export interface MapLine {
  points: Coordinates[];
  color: string;
}

/** What a map draws. Later markers cover earlier ones. */
export interface MapScene {
  bounds: Bounds;
  markers: MapMarker[];
  lines: MapLine[];
  onPress?: (coordinates: Coordinates) => void;
}

export interface MapboxMapProps extends MapScene {
  accessToken: string;
  onLoadError: () => void;
}

/** GeoJSON puts the longitude first. */
export function convertToPosition({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

export function buildLineFeatures(lines: MapLine[]): GeoJSON.FeatureCollection<GeoJSON.LineString> {
  return {
    type: 'FeatureCollection',
    features: lines
      .filter(({ points }) => points.length > 1)
      .map(({ points, color }) => ({
        type: 'Feature',
        properties: { color },
        geometry: { type: 'LineString', coordinates: points.map(convertToPosition) },
      })),
  };
}
