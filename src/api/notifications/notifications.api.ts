import type { HttpClient } from '../httpClient';

/** Marks as read every notification up to the one whose `at` is `through`. */
export function postNotificationsRead(httpClient: HttpClient, through: string): Promise<void> {
  return httpClient.request({ method: 'POST', url: '/notifications/read', data: { through } });
}
