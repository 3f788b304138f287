import type { ServerOptions } from '../api/httpClient';
import type { AskForApprovalCode, CardTerminal } from '../platform/cardTerminal';
import type { ContactBook } from '../platform/contacts/contactBook';
import type { DeviceEvents, SecureStorage } from '../platform/deviceInterfaces';
import type { MediaDevice } from '../platform/media/types';
import type { GetPosition } from '../platform/positionResult';
import type { Printer } from '../platform/printer/printer';
import type { PushService } from '../platform/pushServiceInterface';
import type { SqlConnection } from '../storage/sql';
import type { LiveSocket } from '../sync/LiveConnection';

/** Everything outside the app's own code. The entry point builds it, and tests hand in stand-ins. */
export interface AppDependencies {
  server: ServerOptions;
  openSocket(url: string): LiveSocket;
  openDatabase(fileName: string): Promise<SqlConnection>;
  deleteDatabase(fileName: string): Promise<void>;
  secureStorage: SecureStorage;
  /** Holds the device's settings, which are not secret and stay after signing out. */
  settingsStorage: Pick<SecureStorage, 'getItem' | 'setItem'>;
  deviceEvents: DeviceEvents;
  contactBook: ContactBook;
  clearRecordCaches(recordIds: string[]): Promise<void>;
  printer: Printer;
  createCardTerminal(askForApprovalCode: AskForApprovalCode): CardTerminal;
  pushService: PushService;
  mediaDevice: MediaDevice;
  getPosition: GetPosition;
  /** Empty to draw maps without Mapbox. */
  mapboxAccessToken: string;
}
