import { expect, type APIRequestContext } from '@playwright/test';
import { randomBytes, randomInt, randomUUID } from 'node:crypto';

import type { components } from '../../src/types/openapi';

type Schemas = components['schemas'];
type MutationPayloads = Schemas['MutationPayloads'];
type OrderFields = Partial<Omit<Schemas['OrderCreate'], 'customerId' | 'items'>> & {
  customer?: Schemas['Customer'];
  items?: Partial<Schemas['NewItem']>[];
};

export interface Credentials {
  email: string;
  password: string;
}

export function buildCredentials(): Credentials {
  return { email: `user-${randomUUID()}@example.com`, password: randomUUID() };
}

/** Today's date in a new business's time zone, as YYYY-MM-DD. */
export function getToday(): string {
  return new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Istanbul' });
}

/** Calls the real API as one user. Every method fails the test when the server refuses the call. */
export class BusinessApi {
  private constructor(
    private readonly request: APIRequestContext,
    readonly credentials: Credentials,
    readonly tokens: Schemas['AuthTokens'],
  ) {}

  static async register(
    request: APIRequestContext,
    fields: Partial<Schemas['RegisterRequest']> = {},
  ): Promise<BusinessApi> {
    const data = {
      businessName: 'Lale Halı Yıkama',
      displayName: 'Deniz Kaya',
      ...buildCredentials(),
      ...fields,
    };
    const response = await request.post('/auth/register', { data });
    await expect(response).toBeOK();
    return new BusinessApi(request, { email: data.email, password: data.password }, await response.json());
  }

  static async signIn(request: APIRequestContext, credentials: Credentials): Promise<BusinessApi> {
    const response = await request.post('/auth/login', { data: credentials });
    await expect(response).toBeOK();
    return new BusinessApi(request, credentials, await response.json());
  }

  /** Calls any endpoint, and returns its JSON body, or undefined when the body is empty. */
  async call<Body>(
    method: string,
    path: string,
    options: Parameters<APIRequestContext['fetch']>[1] = {},
  ): Promise<Body> {
    const headers = { Authorization: `Bearer ${this.tokens.accessToken}`, ...options.headers };
    const response = await this.request.fetch(path, { ...options, method, headers });
    await expect(response).toBeOK();
    const text = await response.text();
    return text ? JSON.parse(text) : (undefined as Body);
  }

  async sendMutation<Type extends keyof MutationPayloads>(
    type: Type,
    payload: MutationPayloads[Type],
  ): Promise<void> {
    const now = new Date().toISOString();
    const data = { sentAt: now, mutations: [{ id: randomUUID(), type, occurredAt: now, payload }] };
    const { results } = await this.call<Schemas['SyncResponse']>('POST', '/sync', { data });
    expect(results).toMatchObject([{ status: 'applied', error: null }]);
  }

  getBusiness(): Promise<Schemas['Business']> {
    return this.call('GET', '/business');
  }

  getCustomer(customerId: string): Promise<Schemas['Customer']> {
    return this.call('GET', `/customers/${customerId}`);
  }

  getOrder(orderId: string): Promise<Schemas['Order']> {
    return this.call('GET', `/orders/${orderId}`);
  }

  async listOrders(): Promise<Schemas['Order'][]> {
    return (await this.call<Schemas['OrderPage']>('GET', '/orders')).items;
  }

  async createCustomer(fields: Partial<Schemas['CustomerCreate']> = {}): Promise<Schemas['Customer']> {
    const customer = {
      id: randomUUID(),
      name: 'Ayşe Yılmaz',
      phone: `+90532${randomInt(1_000_000, 10_000_000)}`,
      addresses: [
        { id: randomUUID(), label: 'Ev', text: 'Moda Cad. 12, Kadıköy', lat: 40.9847, lng: 29.0263 },
      ],
      ...fields,
    };
    await this.sendMutation('customer.create', customer);
    return this.getCustomer(customer.id);
  }

  /** By default: a new customer, and one carpet of 200 x 300 cm at 50.00 per m², which totals 300.00. */
  async createOrder({ customer, items = [{}], ...fields }: OrderFields = {}): Promise<Schemas['Order']> {
    const orderCustomer = customer ?? (await this.createCustomer());
    const order = {
      id: randomUUID(),
      customerId: orderCustomer.id,
      addressId: orderCustomer.addresses[0].id,
      module: 'carpet' as const,
      pickupDate: getToday(),
      trackingToken: randomBytes(16).toString('base64url'),
      items: items.map((item) => ({
        id: randomUUID(),
        kind: 'Makine halısı',
        pricing: 'perM2' as const,
        unitPrice: '50.00',
        ...(item.pricing === 'perPiece' ? { pieces: 1 } : { widthCm: 200, lengthCm: 300 }),
        ...item,
      })),
      ...fields,
    };
    await this.sendMutation('order.create', order);
    return this.getOrder(order.id);
  }

  /** Moves the order through each of `stages` in turn. */
  async changeStages(orderId: string, ...stages: Schemas['OrderStage'][]): Promise<void> {
    for (const to of stages) {
      const { stage: from } = await this.getOrder(orderId);
      await this.sendMutation('order.change_stage', { orderId, from, to });
    }
  }

  async createPayment(
    orderId: string,
    amount: string,
    fields: Partial<Schemas['PaymentCreate']> = {},
  ): Promise<void> {
    await this.sendMutation('payment.create', {
      id: randomUUID(),
      orderId,
      amount,
      method: 'cash',
      ...fields,
    });
  }
}
