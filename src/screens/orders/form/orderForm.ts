import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { type AnyObjectSchema, array, object, string } from 'yup';

import { buildTextRule } from '../../../components';
import { buildCustomerCreate, type CustomerFormValues } from '../../../containers/customers/customerForm';
import { listActiveAddresses } from '../../../domain/addresses';
import { getChangedFields, hasFields } from '../../../domain/changedFields';
import type { LocalDate } from '../../../domain/dates';
import { buildItemMutations, getItemDraft, type ItemDraft } from '../../../domain/itemDrafts';
import { MAX_NOTE_LENGTH, MAX_ORDER_ITEM_COUNT } from '../../../domain/limits';
import type { MutationDraft } from '../../../domain/mutations/applyMutation';
import type { Customer, Order, OrderModule } from '../../../domain/records';
import { createId, createTrackingToken } from '../../../platform/random';

type OrderFields = Pick<Order, 'module' | 'pickupDate' | 'appointmentTime' | 'deliveryDate' | 'notes'>;

export interface OrderFormValues extends OrderFields {
  id: string;
  /** `customerId` and `addressId` are "" until they are chosen, and while there is a `newCustomer`. */
  customerId: string;
  addressId: string;
  /** A customer who is created together with the order. */
  newCustomer: CustomerFormValues | null;
  items: ItemDraft[];
}

export type OrderForm = UseFormReturn<OrderFormValues>;

/** Sets several fields as if the user had edited them. */
export function setOrderValues(form: OrderForm, values: Partial<OrderFormValues>): void {
  for (const name of Object.keys(values) as (keyof OrderFormValues)[]) {
    form.setValue(name, values[name] ?? null, { shouldDirty: true });
  }
  if (form.formState.isSubmitted) void form.trigger();
}

export function buildOrderSchema(t: TFunction): AnyObjectSchema {
  return object({
    customerId: string().test(
      'chosen',
      t('orderForm.customerRequired'),
      (id, { parent }) => !!(id || parent.newCustomer),
    ),
    addressId: string().test(
      'chosen',
      t('orderForm.addressRequired'),
      (id, { parent }) => !!id || !parent.customerId,
    ),
    deliveryDate: string()
      .nullable()
      .test(
        'afterPickup',
        t('orderForm.deliveryBeforePickup'),
        (date, { parent }) => !date || date >= parent.pickupDate,
      ),
    items: array().max(MAX_ORDER_ITEM_COUNT, t('errors.too_many_items')),
    notes: buildTextRule(t, { isRequired: false, maxLength: MAX_NOTE_LENGTH }),
  });
}

export function getNewOrderValues(today: LocalDate, module: OrderModule): OrderFormValues {
  return {
    id: createId(),
    customerId: '',
    addressId: '',
    newCustomer: null,
    module,
    pickupDate: today,
    appointmentTime: null,
    deliveryDate: null,
    notes: '',
    items: [],
  };
}

export function getCustomerValues(
  customer: Customer,
): Pick<OrderFormValues, 'customerId' | 'addressId' | 'newCustomer'> {
  return {
    customerId: customer.id,
    addressId: listActiveAddresses(customer)[0]?.id ?? '',
    newCustomer: null,
  };
}

function pickOrderFields({
  module,
  pickupDate,
  appointmentTime,
  deliveryDate,
  notes,
}: OrderFields): OrderFields {
  return { module, pickupDate, appointmentTime, deliveryDate, notes };
}

export function getOrderFormValues(order: Order): OrderFormValues {
  return {
    id: order.id,
    customerId: order.customerId,
    addressId: order.addressId ?? '',
    newCustomer: null,
    items: order.items.map(getItemDraft),
    ...pickOrderFields(order),
  };
}

export function buildCreateMutations(values: OrderFormValues): MutationDraft[] {
  const customer = values.newCustomer && buildCustomerCreate(values.newCustomer);
  const orderCreate: MutationDraft = {
    type: 'order.create',
    payload: {
      id: values.id,
      customerId: customer?.id ?? values.customerId,
      addressId: customer?.addresses[0]?.id ?? values.addressId,
      trackingToken: createTrackingToken(),
      items: values.items,
      ...pickOrderFields(values),
    },
  };
  return customer ? [{ type: 'customer.create', payload: customer }, orderCreate] : [orderCreate];
}

export function buildEditMutations(original: OrderFormValues, edited: OrderFormValues): MutationDraft[] {
  const changes = getChangedFields(
    { addressId: original.addressId, ...pickOrderFields(original) },
    { addressId: edited.addressId, ...pickOrderFields(edited) },
  );
  const itemMutations = buildItemMutations(edited.id, original.items, edited.items);
  if (!hasFields(changes)) return itemMutations;
  return [{ type: 'order.update', payload: { id: edited.id, ...changes } }, ...itemMutations];
}

export interface OrderFieldProps {
  form: OrderForm;
  values: OrderFormValues;
}
