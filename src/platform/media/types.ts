import type { CaptureSource, MediaKind } from '../../domain/media';

/** A photo or video in a temporary file, as the camera or the library returned it. */
export interface Capture {
  kind: MediaKind;
  uri: string;
  /** Null for a photo, and for a video that declares no duration. */
  durationSeconds: number | null;
}

export type CaptureResult = { status: 'captured'; captures: Capture[] } | { status: 'cameraDenied' };

/** Files that survive a restart of the app, by name. */
export interface MediaFileStore {
  save: (fileName: string, sourceUri: string) => Promise<void>;
  /** The URI is valid until the app restarts. */
  getUri: (fileName: string) => Promise<string>;
  appendToForm: (form: FormData, fieldName: string, fileName: string) => Promise<void>;
  remove: (fileName: string) => Promise<void>;
}

/** Each function takes the URI of a video and returns the URI of a temporary file. */
export interface VideoProcessor {
  compressVideo: (uri: string) => Promise<string>;
  createVideoPreview: (uri: string) => Promise<string>;
}

export type ShareMedia = (media: { url: string; fileName: string; mimeType: string }) => Promise<void>;

export interface MediaDevice extends VideoProcessor {
  /** `captures` is empty when the user cancels. */
  requestCaptures: (source: CaptureSource) => Promise<CaptureResult>;
  /** Returns what the camera captured while Android had destroyed the app. */
  recoverCaptures: () => Promise<Capture[]>;
  resizePhoto: (uri: string) => Promise<string>;
  shareMedia: ShareMedia;
  files: MediaFileStore;
}
