import type { HttpClient } from './httpClient';

export function fetchSpreadsheet(
  httpClient: HttpClient,
  request: { url: string; params: object; timeout: number },
): Promise<ArrayBuffer> {
  return httpClient.request({
    ...request,
    responseType: 'arraybuffer',
    // An error response arrives as bytes too, and its error code would be lost without this.
    transformResponse: (data: ArrayBuffer, headers): unknown =>
      headers.get('Content-Type') === 'application/json' ? JSON.parse(new TextDecoder().decode(data)) : data,
  });
}
