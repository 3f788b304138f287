import { randomUUID } from 'node:crypto';

import type { Order, Schemas } from '../../src/domain/records';
import type { SmsLog, SmsSettings } from '../../src/domain/sms';

export function buildSmsLog(fields: Partial<SmsLog> = {}): SmsLog {
  return {
    id: randomUUID(),
    orderId: randomUUID(),
    templateType: 'orderCreated',
    byUserId: null,
    to: '+905320000001',
    body: 'Moda: order 1042 is booked.',
    creditCount: 1,
    status: 'sent',
    failure: null,
    isResent: false,
    at: new Date().toISOString(),
    ...fields,
  };
}

export function buildSmsSettings(fields: Partial<SmsSettings> = {}): SmsSettings {
  return {
    isGatewayConfigured: true,
    orderAllowance: 2,
    templates: [
      { type: 'orderCreated', isEnabled: true, body: 'Order {number} is booked.', defaultBody: 'Booked.' },
      { type: 'outForDelivery', isEnabled: false, body: 'On its way.', defaultBody: 'On its way.' },
      { type: 'paymentReminder', isEnabled: false, body: 'Please pay.', defaultBody: 'Please pay.' },
    ],
    placeholders: [
      { name: 'name', tokens: { en: '{name}', tr: '{ad}' }, example: 'Zeynep' },
      { name: 'number', tokens: { en: '{number}', tr: '{no}' }, example: '1043' },
    ],
    ...fields,
  };
}

export function buildNotification(
  order: Order,
  fields: Partial<Schemas['Notification']> = {},
): Schemas['Notification'] {
  return {
    id: randomUUID(),
    orderId: order.id,
    kind: 'stageChanged',
    title: { en: 'Order #1042 is in washing', tr: 'Sipariş #1042 yıkamada' },
    body: { en: 'By Hasan', tr: 'Hasan tarafından' },
    isRead: false,
    at: new Date().toISOString(),
    version: 1,
    ...fields,
  };
}
