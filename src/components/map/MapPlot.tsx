import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polyline, Rect } from 'react-native-svg';

import type { Coordinates } from '../../domain/geography';
import {
  fitViewport,
  getScaleLengthM,
  projectCoordinates,
  unprojectPoint,
  type ScreenPoint,
  type Size,
  type Viewport,
} from '../../domain/mapViewport';
import { separateMarkers } from '../../domain/markerLayout';
import { useFormat } from '../../i18n';
import { formatDistance } from '../../i18n/distances';
import { MAP_LINE_WIDTH, MAP_PADDING, type MapMarker, type MapScene } from '../../platform/map/mapScene';
import { colors, textVariants } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { layOutCaptions, type PlotCaption } from './plotCaptions';

const MAX_SCALE_WIDTH = 96;
const MARKER_BOX_SIZE = 40;
const CAPTION_HEIGHT = textVariants.caption.lineHeight;
const MAX_ZOOM_LEVEL = 6;
const INITIAL_SIZE = { width: 320, height: 240 };

export interface MapPlotProps extends MapScene {
  /** Neighbourhood names, which stand in for the streets that the plot lacks. */
  captions: PlotCaption[];
  /** Adds buttons that zoom in on this point. */
  zoomTarget?: Coordinates | null;
}

function buildGridPath({ width, height }: Size, cellSize: number): string {
  const listOffsets = (length: number): number[] =>
    Array.from(
      { length: Math.ceil(length / cellSize) + 1 },
      (_, index) => ((length / 2) % cellSize) + index * cellSize,
    );
  return [
    ...listOffsets(width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** A line through a marker's coordinates follows the marker to where it is drawn. */
function buildPolylinePoints(
  points: Coordinates[],
  markers: (MapMarker & ScreenPoint)[],
  viewport: Viewport,
): string {
  return points
    .map(
      (point) =>
        markers.find(({ coordinates }) => coordinates === point) ?? projectCoordinates(point, viewport),
    )
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}

/** Draws a scene to scale, with north at the top. One square of the grid is as long as the scale bar. */
export function MapPlot({
  bounds,
  markers,
  lines,
  captions,
  zoomTarget,
  onPress,
}: MapPlotProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [size, setSize] = useState<Size>(INITIAL_SIZE);
  const [zoom, setZoom] = useState<{ level: number; centre: Coordinates } | null>(null);

  const fittedViewport = fitViewport(bounds, size, MAP_PADDING);
  const viewport = zoom
    ? { ...size, centre: zoom.centre, metresPerPixel: fittedViewport.metresPerPixel / 2 ** zoom.level }
    : fittedViewport;
  const scaleLengthM = getScaleLengthM(viewport, MAX_SCALE_WIDTH);
  const scaleWidth = scaleLengthM / viewport.metresPerPixel;
  const projectedMarkers = markers.map((marker) => ({
    ...marker,
    ...projectCoordinates(marker.coordinates, viewport),
  }));
  // Picking a point needs every marker at its true position.
  const placedMarkers = onPress ? projectedMarkers : separateMarkers(projectedMarkers, size);
  const zoomLevel = zoom?.level ?? 0;

  function handleZoom(step: number): void {
    setZoom({ level: zoomLevel + step, centre: zoomTarget ?? viewport.centre });
  }

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <View
        testID="map-plot"
        style={[StyleSheet.absoluteFill, { pointerEvents: 'box-only' }]}
        onStartShouldSetResponder={() => !!onPress}
        onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
          onPress?.(unprojectPoint({ x: locationX, y: locationY }, viewport))
        }
      >
        <Svg width={size.width} height={size.height}>
          <Rect width={size.width} height={size.height} fill={colors.primaryTint} />
          <Path d={buildGridPath(size, scaleWidth / 4)} stroke={colors.white} strokeWidth={1} opacity={0.7} />
          <Path d={buildGridPath(size, scaleWidth)} stroke={colors.white} strokeWidth={3} />
          {lines.map(({ points, color }) => (
            <Polyline
              key={color}
              points={buildPolylinePoints(points, placedMarkers, viewport)}
              fill="none"
              stroke={color}
              strokeWidth={MAP_LINE_WIDTH}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
        {layOutCaptions(captions, placedMarkers, viewport).map(({ name, x, y }) => (
          <View
            key={name}
            style={{ left: x - size.width / 2, top: y - CAPTION_HEIGHT / 2, width: size.width }}
            className="absolute items-center"
          >
            <Text
              variant="caption"
              color="secondary"
              maxFontSizeMultiplier={1}
              className="rounded bg-primary-tint px-0.5"
            >
              {name}
            </Text>
          </View>
        ))}
        {placedMarkers.map(({ id, x, y, element }) => (
          <View
            key={id}
            style={{
              left: x - MARKER_BOX_SIZE / 2,
              top: y - MARKER_BOX_SIZE / 2,
              width: MARKER_BOX_SIZE,
              height: MARKER_BOX_SIZE,
            }}
            className="absolute items-center justify-center"
          >
            {element}
          </View>
        ))}
        <View className="absolute left-3 top-2 flex-row items-center gap-1.5">
          <View style={{ width: scaleWidth }} className="h-1.5 border-x border-b border-secondary" />
          <Text variant="caption" color="secondary">
            {formatDistance(scaleLengthM, language)}
          </Text>
        </View>
      </View>
      {zoomTarget !== undefined && (
        <View className="absolute bottom-2 right-2 gap-2">
          <IconButton
            icon="add"
            label={t('locations.zoomIn')}
            isDisabled={zoomLevel >= MAX_ZOOM_LEVEL}
            onPress={() => handleZoom(1)}
          />
          <IconButton
            icon="remove"
            label={t('locations.zoomOut')}
            isDisabled={zoomLevel <= -MAX_ZOOM_LEVEL}
            onPress={() => handleZoom(-1)}
          />
        </View>
      )}
    </View>
  );
}
