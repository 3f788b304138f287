import type { Address, Customer } from './records';

/** "Moda Cd. 14/3, Moda". */
export function formatAddress({ text, neighbourhood }: Pick<Address, 'text' | 'neighbourhood'>): string {
  return [text, neighbourhood].filter(Boolean).join(', ');
}

export function listActiveAddresses(customer: Pick<Customer, 'addresses'>): Address[] {
  return customer.addresses.filter((address) => !address.archived);
}
