import type { Customer } from '../domain/records';
import { buildAddressSearchText, describeSavedAddress, listSavedAddresses } from '../domain/savedAddresses';
import type { SqlValue } from './sql';

/** The columns of `customer_index` that address queries read. One address a customer counts towards a centre. */
export function buildAddressColumns(customer: Customer): Record<string, SqlValue> {
  const addresses = listSavedAddresses(customer);
  const address = addresses.find(({ neighbourhood }) => neighbourhood);
  return {
    address_search_text: buildAddressSearchText(addresses.map(describeSavedAddress).join(' ')),
    neighbourhood: address?.neighbourhood ?? null,
    lat: address?.lat ?? null,
    lng: address?.lng ?? null,
  };
}
