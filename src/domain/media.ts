import type { ErrorCode } from './errors';
import { isOrderReady } from './orderSummary';
import type { Business, Order, OrderItem, Schemas } from './records';

export type Media = Schemas['Media'];
export type MediaKind = Schemas['MediaKind'];
export type MediaPhase = Schemas['MediaPhase'];
export type MediaPolicy = Schemas['MediaPolicy'];
export type CaptureSource = MediaKind | 'library';

export const MEDIA_PHASES: MediaPhase[] = ['before', 'after'];
export const MEDIA_POLICIES: MediaPolicy[] = ['block', 'autoDeleteOldest'];
export const PHOTO_EDGE_PIXELS = 1600;
export const VIDEO_EDGE_PIXELS = 1280;
export const VIDEO_BITS_PER_SECOND = 2_000_000;
export const MAX_VIDEO_SECONDS = 30;
// A camera that is told to stop at the limit overshoots it by a few frames.
const DURATION_TOLERANCE_SECONDS = 1;

/** What a capture shows. `itemId` is null for the order as a whole. */
export interface MediaTarget {
  orderId: string;
  itemId: string | null;
  phase: MediaPhase;
}

/** A capture that is still on the device. Its `id` becomes the ID of the server's record. */
export interface MediaUpload extends MediaTarget {
  id: string;
  kind: MediaKind;
  capturedAt: string;
  durationSeconds: number | null;
  fileName: string;
  /** Equals `fileName` for a photo, and is null for a video that the device cannot decode. */
  previewFileName: string | null;
  needsCompression: boolean;
  /** Set when the server has refused the file. */
  errorCode: ErrorCode | null;
}

/** A stored or waiting capture, as the screens show it. */
export interface GalleryEntry extends MediaTarget {
  id: string;
  kind: MediaKind;
  capturedAt: string;
  durationSeconds: number | null;
  uri: string;
  thumbnailUri: string | null;
  /** Null until the server has stored it. */
  stored: Media | null;
  errorCode: ErrorCode | null;
}

export interface GalleryGroup {
  /** Null for the order as a whole. */
  item: OrderItem | null;
  entries: GalleryEntry[];
}

export interface ThumbnailSource {
  uri: string;
  cacheKey: string;
}

interface Size {
  width: number;
  height: number;
}

/** Keeps the proportions, and never enlarges. */
export function fitWithinEdge({ width, height }: Size, edgePixels: number): Size {
  const scale = Math.min(1, edgePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function isVideoTooLong(durationSeconds: number | null): boolean {
  return (durationSeconds ?? 0) > MAX_VIDEO_SECONDS + DURATION_TOLERANCE_SECONDS;
}

/** "After" once the item has been washed; with a null `itemId`, once every item of the order has. */
export function getDefaultPhase(order: Order, itemId: string | null): MediaPhase {
  const item = order.items.find(({ id }) => id === itemId);
  const isWashed = item ? item.status === 'ready' || item.status === 'loaded' : isOrderReady(order);
  return isWashed || order.stage === 'distribution' || order.stage === 'delivered' ? 'after' : 'before';
}

export function getFreeStorageMb({ storageQuotaMb, storageUsedMb }: Business): number {
  return storageQuotaMb - storageUsedMb;
}

/** The server knows an order once it has a number, and an item once it has a label code. */
export function isTargetOnServer(order: Order, { itemId }: MediaTarget): boolean {
  return order.number !== null && order.items.find(({ id }) => id === itemId)?.labelCode !== null;
}

/** The order's own group comes first, and takes the captures of removed items. Empty groups are left out. */
export function groupEntriesByItem(entries: GalleryEntry[], items: OrderItem[]): GalleryGroup[] {
  const itemIds = new Set<string | null>(items.map(({ id }) => id));
  return [
    { item: null, entries: entries.filter(({ itemId }) => !itemIds.has(itemId)) },
    ...items.map((item) => ({ item, entries: entries.filter(({ itemId }) => itemId === item.id) })),
  ].filter((group) => group.entries.length > 0);
}

/** Cached by ID, because the link changes every hour and the picture must also show offline. */
export function getThumbnailSource({ id, thumbnailUri }: GalleryEntry): ThumbnailSource | undefined {
  return thumbnailUri ? { uri: thumbnailUri, cacheKey: `${id}-thumbnail` } : undefined;
}

/** An item's first photo, which usually shows all of it. */
export function findItemThumbnail(entries: GalleryEntry[], itemId: string): ThumbnailSource | undefined {
  const photo = entries.find((entry) => entry.itemId === itemId && entry.kind === 'photo');
  return photo && getThumbnailSource(photo);
}

export function filterByPhase(entries: GalleryEntry[], phase: MediaPhase): GalleryEntry[] {
  return entries.filter((entry) => entry.phase === phase);
}
