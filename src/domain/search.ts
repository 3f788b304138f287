import type { Customer } from './records';

// Default lower-casing turns "İ" into two code points, so the table is applied first.
const FOLDED_LETTERS: Record<string, string> = {
  İ: 'i', I: 'i', ı: 'i', Î: 'i', î: 'i',
  Ş: 's', ş: 's', Ğ: 'g', ğ: 'g', Ç: 'c', ç: 'c',
  Ö: 'o', ö: 'o', Ü: 'u', ü: 'u', Û: 'u', û: 'u', Â: 'a', â: 'a',
}; // prettier-ignore

const PHONE_QUERY_PATTERN = /^[\d\s+().-]*\d[\d\s+().-]*$/;

export function foldText(text: string): string {
  const composedText = text.normalize('NFC').replace(/\u0307/g, '');
  return Array.from(composedText, (letter) => FOLDED_LETTERS[letter] ?? letter)
    .join('')
    .toLowerCase();
}

export function isPhoneQuery(query: string): boolean {
  return PHONE_QUERY_PATTERN.test(query);
}

/** Returns the substrings that a customer's search text must all contain to match `query`. */
export function parseSearchTerms(query: string): string[] {
  if (isPhoneQuery(query)) {
    return [
      query
        .replace('(0)', '')
        .replace(/\D/g, '')
        .replace(/^00(?=\d{6})/, ''),
    ];
  }
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Holds each phone number in its international and national form, since people type both. */
export function buildCustomerSearchText(customer: Pick<Customer, 'name' | 'phone' | 'secondPhone'>): string {
  const phoneForms = [customer.phone, customer.secondPhone].flatMap((phone) =>
    phone ? [phone.replace('+', ''), phone.replace('+90', '0')] : [],
  );
  return [foldText(customer.name), ...phoneForms].join(' ');
}

/** Reads "1042", "#1042" or the label code "1042-2" as an order number. */
export function parseOrderNumber(query: string): number | null {
  const match = /^#?\s*([1-9]\d{0,8})(?:-\d{1,3})?$/.exec(query.trim());
  return match ? Number(match[1]) : null;
}
