import { skipToken } from '@reduxjs/toolkit/query';

import type { GalleryEntry, Media } from '../../domain/media';
import type { Order } from '../../domain/records';
import type { UploadProgress } from '../../sync/MediaUploader';
import { useAppSelector, useDependencies } from '../hooks';
import { useIsOnline } from '../sync/syncHooks';
import { useListOrderMediaQuery, useListWaitingEntriesQuery } from './mediaEndpoints';

// A link is valid for at least an hour.
const LINK_REFRESH_SECONDS = 20 * 60;

function buildStoredEntry(media: Media, serverUrl: string): GalleryEntry {
  const { id, orderId, itemId, phase, kind, capturedAt, durationSeconds } = media;
  return {
    id,
    orderId,
    itemId,
    phase,
    kind,
    capturedAt,
    durationSeconds,
    uri: serverUrl + media.url,
    thumbnailUri: serverUrl + media.thumbnailUrl,
    stored: media,
    errorCode: null,
  };
}

/** The order's stored and waiting captures, oldest first. */
export function useGalleryEntries(order: Pick<Order, 'id' | 'media'>): GalleryEntry[] {
  const serverUrl = useDependencies().server.url;
  const isOnline = useIsOnline();
  const { data: waitingEntries = [] } = useListWaitingEntriesQuery();
  // The links in the device's copy of the order may have expired days ago.
  const { data: freshMedia = [] } = useListOrderMediaQuery(
    isOnline && order.media.length > 0 ? order.id : skipToken,
    {
      refetchOnMountOrArgChange: LINK_REFRESH_SECONDS,
      pollingInterval: LINK_REFRESH_SECONDS * 1000,
    },
  );

  const storedEntries = order.media.map((media) =>
    buildStoredEntry(freshMedia.find(({ id }) => id === media.id) ?? media, serverUrl),
  );
  const unstoredEntries = waitingEntries.filter(
    (entry) => entry.orderId === order.id && !order.media.some(({ id }) => id === entry.id),
  );
  return [...storedEntries, ...unstoredEntries].sort(
    (left, right) => Date.parse(left.capturedAt) - Date.parse(right.capturedAt),
  );
}

/** Null unless this capture is being compressed or sent. */
export function useUploadProgress(uploadId: string): UploadProgress | null {
  return useAppSelector(({ media: { progress } }) => (progress?.uploadId === uploadId ? progress : null));
}
