import type { components } from '../types/openapi';

export type Schemas = components['schemas'];

export type Address = Schemas['Address'];
export type Business = Schemas['Business'];
export type Customer = Schemas['Customer'];
export type Discount = Schemas['Discount'];
export type ItemStatus = Schemas['ItemStatus'];
export type OrderModule = Schemas['OrderModule'];
export type OrderStage = Schemas['OrderStage'];
export type Payment = Schemas['Payment'];
export type PaymentMethod = Schemas['PaymentMethod'];
export type PriceItem = Schemas['PriceItem'];
export type Pricing = Schemas['Pricing'];
export type Role = Schemas['Role'];
export type StageEvent = Schemas['StageEvent'];
export type User = Schemas['User'];

/** `index` and `labelCode` are null until the server has assigned them. */
export interface OrderItem extends Omit<Schemas['OrderItem'], 'index' | 'labelCode'> {
  index: number | null;
  labelCode: string | null;
}

/** `number` is null until the server has assigned it. */
export interface Order extends Omit<Schemas['Order'], 'number' | 'items'> {
  number: number | null;
  items: OrderItem[];
}

/** The record type of each synced collection. The keys are field names of `GET /sync/changes`. */
export interface CollectionRecords {
  users: User;
  priceItems: PriceItem;
  templates: Schemas['Template'];
  logos: Schemas['Logo'];
  customers: Customer;
  orders: Order;
  routes: Schemas['Route'];
  notifications: Schemas['Notification'];
  cashBalances: Schemas['CashBalance'];
  ledgerEntries: Schemas['LedgerEntry'];
}

export type Collection = keyof CollectionRecords;

export const COLLECTIONS: Collection[] = [
  'users',
  'priceItems',
  'templates',
  'logos',
  'customers',
  'orders',
  'routes',
  'notifications',
  'cashBalances',
  'ledgerEntries',
];

/** Whether a record has mutations that wait to be sent ("pending") or that need attention ("failed"). */
export type SyncState = 'synced' | 'pending' | 'failed';

export type WithSyncState<T> = T & { syncState: SyncState };
