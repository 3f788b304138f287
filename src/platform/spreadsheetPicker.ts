import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** The value for `FormData.append`. */
  formPart: Blob;
}

/** Resolves to null when the user cancels. Offers every type, because phones label CSV files inconsistently. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  // React Native's FormData reads a file from its URI, and needs an ASCII name for the part's header.
  const nativePart = { uri: asset.uri, name: 'customers', type: 'application/octet-stream' };
  return {
    name: asset.name,
    sizeBytes: asset.size ?? 0,
    formPart: asset.file ?? (nativePart as unknown as Blob),
  };
}
