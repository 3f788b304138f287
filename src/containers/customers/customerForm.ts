import type { TFunction } from 'i18next';
import { type AnyObjectSchema, object } from 'yup';

import { buildPhoneRule, buildTextRule } from '../../components';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import type { MutationPayloads } from '../../domain/mutations/mutationRule';
import { formatPhoneNumber, parsePhoneNumber } from '../../domain/phone';
import type { Customer } from '../../domain/records';
import { isPhoneQuery } from '../../domain/search';
import { createId } from '../../platform/random';
import {
  type AddressFormValues,
  buildAddressRules,
  getAddressFormValues,
  readAddressFields,
} from './addressForm';

export interface CustomerFormValues extends AddressFormValues {
  name: string;
  phone: string;
  secondPhone: string;
  notes: string;
}

type CustomerFields = Pick<Customer, 'name' | 'phone' | 'secondPhone' | 'notes'>;

export function buildCustomerSchema(
  t: TFunction,
  { requiresAddress }: { requiresAddress: boolean },
): AnyObjectSchema {
  return object({
    name: buildTextRule(t),
    phone: buildPhoneRule(t),
    secondPhone: buildPhoneRule(t, { isRequired: false }),
    notes: buildTextRule(t, { isRequired: false, maxLength: MAX_NOTE_LENGTH }),
    ...buildAddressRules(t, { isRequired: requiresAddress }),
  });
}

export function getCustomerFormValues({
  name,
  phone,
  secondPhone,
  notes,
}: CustomerFields): CustomerFormValues {
  return {
    name,
    notes,
    phone: formatPhoneNumber(phone),
    secondPhone: formatPhoneNumber(secondPhone ?? ''),
    ...getAddressFormValues(null),
  };
}

/** Starts a new customer from the text of a search, which is a phone number or a name. */
export function getNewCustomerValues(t: TFunction, query: string): CustomerFormValues {
  const text = query.trim();
  const isPhone = isPhoneQuery(text) || parsePhoneNumber(text) !== null;
  return {
    name: isPhone ? '' : text,
    phone: isPhone ? formatPhoneNumber(parsePhoneNumber(text) ?? text) : '',
    secondPhone: '',
    notes: '',
    ...getAddressFormValues(null, t('addresses.defaultLabel')),
  };
}

export function readCustomerFields({ name, phone, secondPhone, notes }: CustomerFormValues): CustomerFields {
  return { name, notes, phone: parsePhoneNumber(phone) ?? phone, secondPhone: parsePhoneNumber(secondPhone) };
}

/** The customer has no address when every field of it was left empty. */
export function buildCustomerCreate(values: CustomerFormValues): MutationPayloads['customer.create'] {
  const hasAddress = values.text || values.neighbourhood || values.directions || values.location;
  return {
    id: createId(),
    ...readCustomerFields(values),
    addresses: hasAddress ? [{ id: createId(), ...readAddressFields(values) }] : [],
  };
}
