import type { TFunction } from 'i18next';

import type { IconName } from '../../components';
import type { MediaUpload } from '../../domain/media';
import type { Mutation, MutationType } from '../../domain/mutations/applyMutation';
import type { MutationPayloads } from '../../domain/mutations/mutationRule';
import { formatPhoneNumber } from '../../domain/phone';
import { getErrorMessage, type Formatter } from '../../i18n';

export interface ChangeDescription {
  icon: IconName;
  title: string;
  /** The values that were entered, so that a person can enter them again. */
  detail: string;
  occurredAt: string;
}

type PayloadDescription = Omit<ChangeDescription, 'occurredAt'>;

type Detail = string | false | null | undefined;
type Describer<Payload> = (payload: Payload, t: TFunction, format: Formatter) => PayloadDescription;

function buildDescription(icon: IconName, title: string, ...details: Detail[]): PayloadDescription {
  return { icon, title, detail: details.filter(Boolean).join(' · ') };
}

function describeItem(item: Partial<MutationPayloads['item.update']>, t: TFunction): string {
  const { kind, widthCm, lengthCm, pieces } = item;
  const size = widthCm && t('changes.size', { widthCm, lengthCm });
  return [kind, size || (pieces && t('changes.pieces', { count: pieces }))].filter(Boolean).join(' ');
}

const DESCRIBERS: { [Type in MutationType]: Describer<MutationPayloads[Type]> } = {
  'customer.create': ({ phone, addresses }, t) =>
    buildDescription(
      'person-add-outline',
      t('changes.customerCreated'),
      formatPhoneNumber(phone),
      addresses?.[0]?.text,
    ),
  'customer.update': ({ name, phone, secondPhone, notes }, t) =>
    buildDescription(
      'person-outline',
      t('changes.customerEdited'),
      name,
      ...[phone, secondPhone].map((number) => number && formatPhoneNumber(number)),
      notes,
    ),
  'address.create': ({ label, text }, t) =>
    buildDescription('location-outline', t('changes.addressAdded'), label, text),
  'address.update': ({ label, text, directions, lat }, t) =>
    buildDescription(
      'location-outline',
      t('changes.addressEdited'),
      label,
      text,
      directions,
      lat !== undefined && t('changes.location'),
    ),
  'order.create': ({ items }, t) =>
    buildDescription(
      'receipt-outline',
      t('changes.orderCreated'),
      ...items.map((item) => describeItem(item, t)),
    ),
  'order.update': ({ pickupDate, appointmentTime, deliveryDate, addressId, driverId, notes }, t, format) =>
    buildDescription(
      'create-outline',
      t('changes.orderEdited'),
      pickupDate && t('changes.pickupOn', { date: format.formatDate(pickupDate) }),
      appointmentTime,
      deliveryDate && t('changes.deliveryOn', { date: format.formatDate(deliveryDate) }),
      addressId && t('changes.address'),
      driverId !== undefined && t('changes.driver'),
      notes,
    ),
  'order.change_stage': ({ to }, t) =>
    to === 'cancelled'
      ? buildDescription('close-circle-outline', t('changes.orderCancelled'))
      : buildDescription('arrow-forward-outline', t('changes.stageChanged', { stage: t(`stages.${to}`) })),
  'item.create': (item, t) =>
    buildDescription('layers-outline', t('changes.itemAdded'), describeItem(item, t), item.note),
  'item.update': (item, t, format) =>
    buildDescription(
      'layers-outline',
      t('changes.itemEdited'),
      describeItem(item, t),
      item.unitPrice && format.formatMoney(item.unitPrice),
      item.status && t(`changes.itemStatuses.${item.status}`),
      item.rack && t('changes.rack', { rack: item.rack }),
      item.note,
    ),
  'item.remove': (_payload, t) => buildDescription('trash-outline', t('changes.itemRemoved')),
  'payment.create': ({ amount, method, note }, t, format) =>
    buildDescription(
      'cash-outline',
      t('changes.paymentTaken', { amount: format.formatMoney(amount) }),
      t(`paymentMethods.${method}`),
      note,
    ),
  'discount.create': ({ amount, note }, t, format) =>
    buildDescription(
      'pricetag-outline',
      t('changes.discountGiven', { amount: format.formatMoney(amount) }),
      note,
    ),
  'expense.create': ({ amount, category, note }, t, format) =>
    buildDescription(
      'receipt-outline',
      `${t('ledgerKinds.expense')} ${format.formatMoney(amount)}`,
      t(`expenseCategories.${category}`),
      note,
    ),
  'route.create': ({ date, stops }, t, format) =>
    buildDescription(
      'navigate-outline',
      t('changes.routeCreated'),
      format.formatDate(date),
      t('changes.stops', { count: stops.length }),
    ),
  'route.reorder': (_payload, t) => buildDescription('swap-vertical-outline', t('changes.routeReordered')),
  'route.change_state': ({ state }, t) =>
    buildDescription('navigate-outline', t(`changes.routeStates.${state}`)),
  'route.resolve_stop': ({ status, skipReason }, t) =>
    buildDescription('flag-outline', t(`changes.stopStatuses.${status}`), skipReason),
  'route.acknowledge': (_payload, t) => buildDescription('eye-outline', t('changes.stopsSeen')),
};

export function describeMutation(
  { type, payload, occurredAt }: Mutation,
  t: TFunction,
  format: Formatter,
): ChangeDescription {
  return { ...(DESCRIBERS[type] as Describer<typeof payload>)(payload, t, format), occurredAt };
}

export function describeUpload(
  { kind, errorCode, capturedAt }: MediaUpload,
  t: TFunction,
): ChangeDescription {
  const icon = kind === 'photo' ? 'camera-outline' : 'videocam-outline';
  const refusal = errorCode && getErrorMessage({ code: errorCode });
  return { ...buildDescription(icon, t(`changes.captureAdded.${kind}`), refusal), occurredAt: capturedAt };
}
