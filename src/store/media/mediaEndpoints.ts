import { deleteMedia, fetchOrderMedia } from '../../api/media/media.api';
import type { GalleryEntry } from '../../domain/media';
import { listUploads } from '../../storage/mediaUploads';
import {
  createEndpoint,
  createRemoteCall,
  createSyncedWrite,
  LOCAL_DATA_TAG,
  localApi,
  remoteApi,
} from '../baseApi';
import { requireSession, type StoreServices } from '../services';

async function listWaitingEntries(services: StoreServices, _argument: void): Promise<GalleryEntry[]> {
  const uploads = await requireSession(services).database.read(listUploads);
  // A browser may have evicted a file. Its entry is still listed, so that it can be deleted.
  const getUri = (fileName: string) =>
    services.dependencies.mediaDevice.files.getUri(fileName).catch(() => '');
  return Promise.all(
    uploads.map(async ({ fileName, previewFileName, needsCompression: _needsCompression, ...fields }) => ({
      ...fields,
      uri: await getUri(fileName),
      thumbnailUri: previewFileName && (await getUri(previewFileName)),
      stored: null,
    })),
  );
}

export const { useListWaitingEntriesQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listWaitingEntries: build.query({
      ...createEndpoint(listWaitingEntries),
      providesTags: [LOCAL_DATA_TAG],
    }),
  }),
});

export const { useListOrderMediaQuery, useDeleteMediaMutation } = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    listOrderMedia: build.query(createRemoteCall(fetchOrderMedia)),
    deleteMedia: build.mutation(createSyncedWrite(deleteMedia)),
  }),
});
