import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '../../src/domain/errors';
import { applyMutation, getMutationTarget, type Mutation } from '../../src/domain/mutations/applyMutation';
import { COLLECTIONS, type Business, type Collection, type User } from '../../src/domain/records';
import type { ServerRecords } from '../../src/storage/recordWrites';
import type { LiveSocket } from '../../src/sync/LiveConnection';
import { buildBusiness, buildUser } from './records';

export interface FakeRequest {
  /** The method and path, such as "POST /sync". */
  route: string;
  body;
  params;
  headers;
}

type RequestHandler = (request: FakeRequest) => unknown;

/** Thrown by a handler to answer with an error status. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
  ) {
    super(`status=${status} code=${code}`);
  }
}

/** A stand-in for the API, as an axios adapter. Its /sync accepts, delays or refuses mutations. */
export class FakeServer {
  business: Business;
  user: User;
  isReachable = true;
  readonly requests: FakeRequest[] = [];
  /** The mutations that were applied, each once, in order. */
  readonly mutations: Mutation[] = [];
  private readonly records = new Map(COLLECTIONS.map((collection) => [collection, new Map()]));
  private readonly handlers = new Map<string, RequestHandler>();
  private readonly refusals = new Map<string, ErrorCode>();
  private readonly sockets = new Set<LiveSocket>();
  private readonly removedOrderIds: string[] = [];
  private syncDelay: Promise<void> = Promise.resolve();
  private version = 1;
  private lastOrderNumber = 1100;

  constructor({ business = buildBusiness(), user = buildUser(), records = {} as ServerRecords } = {}) {
    this.business = business;
    this.user = user;
    this.setRecords({ ...records, users: [user, ...(records.users ?? [])] });
    for (const path of ['register', 'login', 'refresh'])
      this.on(`POST /auth/${path}`, () => this.issueTokens());
    this.on('POST /auth/logout', () => null);
    this.on('GET /business', () => this.business);
    this.on('PATCH /business', ({ body }) => (this.business = { ...this.business, ...body }));
    this.on('GET /orders', () => ({ items: [], customers: [], nextCursor: null }));
    this.on('GET /sync/changes', ({ params }) => this.getChanges(params.cursor));
    this.on('POST /sync', async ({ body }) => {
      await this.syncDelay;
      return { results: body.mutations.map((mutation: Mutation) => this.processMutation(mutation)) };
    });
  }

  /** Sets the handler of a route such as "POST /price-items"; `*` matches one path segment. */
  on(route: string, handler: RequestHandler) {
    this.handlers.set(route, handler);
  }

  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  /** Changes records as another device would. */
  setRecords(records: ServerRecords) {
    for (const collection of COLLECTIONS) {
      for (const record of records[collection] ?? []) this.storeRecord(collection, record);
    }
    for (const socket of this.sockets) socket.onmessage?.call(socket, { data: '{"type":"changed"}' });
  }

  /** Takes an order away from a field user, as a reassignment does. */
  removeOrder(orderId: string) {
    this.records.get('orders').delete(orderId);
    this.removedOrderIds.push(orderId);
    this.version++;
  }

  refuseMutations(type: Mutation['type'], code: ErrorCode) {
    this.refusals.set(type, code);
  }

  /** Holds every POST /sync until the returned function is called. */
  delaySync(): () => void {
    let release;
    this.syncDelay = new Promise((resolve) => (release = resolve));
    return release;
  }

  issueTokens() {
    return {
      accessToken: `access-${this.requests.length}`,
      refreshToken: `refresh-${this.requests.length}`,
      user: this.user,
    };
  }

  processMutation(mutation: Mutation) {
    const { id } = mutation;
    const code = this.refusals.get(mutation.type);
    if (code) return { id, status: 'rejected', error: { code, message: code } };
    if (!this.mutations.some((appliedMutation) => appliedMutation.id === id)) {
      const { collection, recordId } = getMutationTarget(mutation);
      const record = applyMutation(this.records.get(collection).get(recordId) ?? null, mutation, this.user);
      if (record) this.storeRecord(collection, record);
      this.mutations.push(mutation);
    }
    return { id, status: 'applied', error: null };
  }

  openSocket = (): LiveSocket => {
    const socket = {
      onopen: null,
      onmessage: null,
      onclose: null,
      send() {},
      close: () => void this.sockets.delete(socket),
    };
    this.sockets.add(socket);
    return socket;
  };

  adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const response = { config, headers: {}, statusText: '' };
    try {
      return { ...response, status: 200, data: await this.handleRequest(config) };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const data = { code: error.code, message: error.message };
      throw new AxiosError(error.message, 'ERR_BAD_RESPONSE', config, null, {
        ...response,
        status: error.status,
        data,
      });
    }
  };

  private handleRequest({ method, url, data, params, headers }: InternalAxiosRequestConfig) {
    const route = `${method.toUpperCase()} ${url}`;
    const request = { route, body: typeof data === 'string' ? JSON.parse(data) : data, params, headers };
    this.requests.push(request);
    const pattern = [...this.handlers.keys()].findLast((key) =>
      new RegExp(`^${key.replaceAll('*', '[^/]+')}$`).test(route),
    );
    if (!pattern) throw new HttpError(404, 'not_found');
    return this.handlers.get(pattern)(request);
  }

  private storeRecord(collection: Collection, record) {
    const storedRecord = { ...record, version: ++this.version };
    if (collection === 'orders') {
      const number = record.number ?? ++this.lastOrderNumber;
      storedRecord.number = number;
      storedRecord.items = record.items.map((item, offset) =>
        item.labelCode ? item : { ...item, index: offset + 1, labelCode: `${number}-${offset + 1}` },
      );
    }
    this.records.get(collection).set(record.id, storedRecord);
  }

  private getChanges(cursor: string | null) {
    const changedRecords = COLLECTIONS.map((collection) => [
      collection,
      [...this.records.get(collection).values()].filter(({ version }) => version > Number(cursor)),
    ]);
    return {
      ...Object.fromEntries(changedRecords),
      business: this.business,
      removedOrderIds: this.removedOrderIds,
      removedCustomerIds: [],
      isReset: !cursor,
      cursor: String(this.version),
      hasMore: false,
    };
  }
}
