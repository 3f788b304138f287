import type { HttpClient } from '../api/httpClient';
import type { User } from '../domain/records';
import type { LocalDatabase } from '../storage/LocalDatabase';

export interface SyncContext {
  database: LocalDatabase;
  httpClient: HttpClient;
  getUser(): User;
  getTime(): Date;
}
