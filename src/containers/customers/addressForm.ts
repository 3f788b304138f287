import type { TFunction } from 'i18next';
import type { ObjectShape } from 'yup';

import { buildTextRule } from '../../components';
import { getChangedFields } from '../../domain/changedFields';
import { type AddressLocation, getCoordinates } from '../../domain/geography';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import type { Address } from '../../domain/records';

export interface AddressFormValues extends Pick<Address, 'label' | 'text' | 'neighbourhood' | 'directions'> {
  location: AddressLocation | null;
}

type AddressFields = Omit<Address, 'id' | 'customerId' | 'archived'>;

export function buildAddressRules(t: TFunction, { isRequired = true } = {}): ObjectShape {
  return {
    label: buildTextRule(t, { isRequired: false }),
    text: buildTextRule(t, { isRequired, maxLength: MAX_NOTE_LENGTH }),
    neighbourhood: buildTextRule(t, { isRequired: false }),
    directions: buildTextRule(t, { isRequired: false, maxLength: MAX_NOTE_LENGTH }),
  };
}

export function getAddressFormValues(address: Address | null, defaultLabel = ''): AddressFormValues {
  if (!address) return { label: defaultLabel, text: '', neighbourhood: '', directions: '', location: null };
  const { label, text, neighbourhood, directions, isApproximate } = address;
  const coordinates = getCoordinates(address);
  return {
    label,
    text,
    neighbourhood,
    directions,
    location: coordinates && { ...coordinates, isApproximate },
  };
}

export function readAddressFields({
  label,
  text,
  neighbourhood,
  directions,
  location,
}: AddressFormValues): AddressFields {
  const { lat = null, lng = null, isApproximate = false } = location ?? {};
  return { label, text, neighbourhood, directions, lat, lng, isApproximate };
}

/** The server accepts `lat`, `lng` and `isApproximate` only together. */
export function getAddressChanges(
  original: AddressFormValues,
  edited: AddressFormValues,
): Partial<AddressFields> {
  const fields = readAddressFields(edited);
  const changes = getChangedFields(readAddressFields(original), fields);
  const { lat, lng, isApproximate } = fields;
  const isMoved = 'lat' in changes || 'lng' in changes || 'isApproximate' in changes;
  return isMoved ? { ...changes, lat, lng, isApproximate } : changes;
}
