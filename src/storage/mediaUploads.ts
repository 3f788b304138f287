import type { MediaTarget, MediaUpload } from '../domain/media';
import type { SqlConnection } from './sql';

async function selectJson<Value>(connection: SqlConnection, source: string): Promise<Value[]> {
  const rows = await connection.getAllAsync<{ json: string }>(source, []);
  return rows.map(({ json }) => JSON.parse(json) as Value);
}

/** Oldest first. */
export function listUploads(connection: SqlConnection): Promise<MediaUpload[]> {
  return selectJson(connection, 'SELECT json FROM media_uploads ORDER BY rowid');
}

export async function insertUpload(connection: SqlConnection, upload: MediaUpload): Promise<void> {
  await connection.runAsync('INSERT INTO media_uploads (id, json) VALUES (?, ?)', [
    upload.id,
    JSON.stringify(upload),
  ]);
}

/** Does nothing if the upload has been discarded meanwhile. */
export async function updateUpload(connection: SqlConnection, upload: MediaUpload): Promise<void> {
  await connection.runAsync('UPDATE media_uploads SET json = ? WHERE id = ?', [
    JSON.stringify(upload),
    upload.id,
  ]);
}

export async function deleteUpload(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM media_uploads WHERE id = ?', [id]);
}

/** The target of the capture in progress, kept because Android may destroy the app while the camera is open. */
export async function getCaptureTarget(connection: SqlConnection): Promise<MediaTarget | null> {
  const [target] = await selectJson<MediaTarget>(connection, 'SELECT json FROM media_capture_target');
  return target ?? null;
}

export async function setCaptureTarget(connection: SqlConnection, target: MediaTarget | null): Promise<void> {
  await connection.execAsync('DELETE FROM media_capture_target');
  if (target)
    await connection.runAsync('INSERT INTO media_capture_target VALUES (?)', [JSON.stringify(target)]);
}
