import { randomUUID } from 'node:crypto';

import type { components } from '../../src/types/openapi';
import type { BusinessApi } from './BusinessApi';

type Schemas = components['schemas'];

export const PLANT = { lat: 40.9968, lng: 29.0441 };

/** From PLANT, the order by distance is Murat, Ayşe, Elif, İsmail, which crosses the town twice. */
export const VISITS = {
  murat: {
    name: 'Murat Öztürk',
    text: 'Acıbadem Cd. 112/5',
    neighbourhood: 'Acıbadem',
    lat: 41.0021,
    lng: 29.0448,
  },
  ayse: {
    name: 'Ayşe Yılmaz',
    text: 'Recep Peker Cd. 16/5',
    neighbourhood: 'Kızıltoprak',
    lat: 40.9838,
    lng: 29.0405,
  },
  elif: {
    name: 'Elif Şahin',
    text: 'Katip Salih Sk. 23',
    neighbourhood: 'Koşuyolu',
    lat: 41.0098,
    lng: 29.0302,
  },
  ismail: {
    name: 'İsmail Kaya',
    text: 'Plaj Yolu Sk. 19/4',
    neighbourhood: 'Caddebostan',
    lat: 40.9668,
    lng: 29.0629,
  },
  sevgi: {
    name: 'Sevgi Karaca',
    text: 'Hızırbey Cd. 140/2',
    neighbourhood: 'Acıbadem',
    lat: null,
    lng: null,
  },
};

type Visit = (typeof VISITS)[keyof typeof VISITS] & { directions?: string };
type OrderFields = Parameters<BusinessApi['createOrder']>[0];

export async function locatePlant(api: BusinessApi): Promise<void> {
  await api.call('PATCH', '/business', { data: PLANT });
}

export async function createPickup(
  api: BusinessApi,
  { name, ...address }: Visit,
  fields: OrderFields = {},
): Promise<Schemas['Order']> {
  const customer = await api.createCustomer({ name, addresses: [{ id: randomUUID(), ...address }] });
  return api.createOrder({ customer, ...fields });
}

/** An order in washing whose carpets are ready on rack B4. */
export async function createDelivery(
  api: BusinessApi,
  visit: Visit,
  carpetCount = 1,
  fields: OrderFields = {},
): Promise<Schemas['Order']> {
  const order = await createPickup(api, visit, {
    items: Array(carpetCount).fill({ status: 'ready', rack: 'B4' }),
    ...fields,
  });
  await api.changeStages(order.id, 'washing');
  return order;
}
