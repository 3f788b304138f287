import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { ThumbnailSource } from '../domain/media';
import type { OrderItem, OrderModule } from '../domain/records';
import { colors } from '../theme';
import { Text } from './Text';

const TILE_SIZE = 52;
const CENTER = TILE_SIZE / 2;
const LONG_SIDE = 42;
const MIN_SHORT_SIDE = 14;
const BORDER_INSET = 3;
const FABRIC_COLORS = [colors.danger, colors.info, colors.warning, colors.success, colors.accent];

interface ItemThumbnailProps {
  item: Pick<OrderItem, 'kind' | 'pricing' | 'widthCm' | 'lengthCm'>;
  module: OrderModule;
  /** Covers the drawing once it has loaded. */
  photo?: ThumbnailSource;
}

/** One kind always has the same colour. */
function selectFabricColor(kind: string): string {
  const checksum = [...kind].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return FABRIC_COLORS[checksum % FABRIC_COLORS.length] ?? colors.info;
}

function buildCenteredRect(width: number, height: number) {
  return { x: CENTER - width / 2, y: CENTER - height / 2, width, height };
}

function CarpetDrawing({ aspectRatio, color }: { aspectRatio: number; color: string }) {
  const width = Math.max(MIN_SHORT_SIDE, LONG_SIDE * Math.min(1, aspectRatio));
  const height = Math.max(MIN_SHORT_SIDE, LONG_SIDE / Math.max(1, aspectRatio));
  const [radiusX, radiusY] = [width * 0.26, height * 0.26];
  return (
    <G>
      <Rect {...buildCenteredRect(width, height)} rx={2} fill={color} />
      <Rect
        {...buildCenteredRect(width - 2 * BORDER_INSET, height - 2 * BORDER_INSET)}
        fill="none"
        stroke={colors.white}
        strokeOpacity={0.6}
      />
      <Path
        d={`M${CENTER} ${CENTER - radiusY}l${radiusX} ${radiusY}l${-radiusX} ${radiusY}l${-radiusX} ${-radiusY}Z`}
        fill={colors.white}
        fillOpacity={0.9}
      />
      <Circle cx={CENTER} cy={CENTER} r={1.8} fill={color} />
    </G>
  );
}

function SofaDrawing({ color }: { color: string }) {
  return (
    <G fill={color}>
      <Rect x={12} y={14} width={28} height={16} rx={4} fillOpacity={0.55} />
      <Path d="M7 25a3.5 3.5 0 0 1 7 0v3h24v-3a3.5 3.5 0 0 1 7 0v8a3 3 0 0 1-3 3v3h-3v-3H13v3h-3v-3a3 3 0 0 1-3-3Z" />
    </G>
  );
}

function FoldedTextileDrawing({ color }: { color: string }) {
  return (
    <G fill={color}>
      <Rect x={12} y={13} width={28} height={8} rx={4} fillOpacity={0.45} />
      <Rect x={10} y={22} width={32} height={8} rx={4} fillOpacity={0.7} />
      <Rect x={8} y={31} width={36} height={8} rx={4} />
    </G>
  );
}

function ItemDrawing({ item, module }: ItemThumbnailProps) {
  const color = selectFabricColor(item.kind);
  if (item.pricing === 'perPiece') {
    return module === 'upholstery' ? <SofaDrawing color={color} /> : <FoldedTextileDrawing color={color} />;
  }
  if (item.widthCm && item.lengthCm) {
    return <CarpetDrawing aspectRatio={item.widthCm / item.lengthCm} color={color} />;
  }
  return (
    <Rect {...buildCenteredRect(28, 36)} rx={2} fill="none" stroke={colors.icon} strokeDasharray="3 2" />
  );
}

/** A carpet drawn to its proportions, dashed until it is measured, or a drawing of a piece. */
export function ItemThumbnail({ item, module, photo }: ItemThumbnailProps): ReactNode {
  const isUnmeasured = item.pricing === 'perM2' && !item.widthCm;
  return (
    <View aria-hidden className="items-center justify-center overflow-hidden rounded-field bg-inset">
      <Svg width={TILE_SIZE} height={TILE_SIZE}>
        <ItemDrawing item={item} module={module} />
      </Svg>
      {isUnmeasured && (
        <Text variant="label" color="secondary" maxFontSizeMultiplier={1} className="absolute">
          ?
        </Text>
      )}
      {photo && <Image accessibilityLabel="" source={photo} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
