import { parsePhoneNumberFromString } from 'libphonenumber-js';

const DEFAULT_COUNTRY = 'TR';

/** Returns the number in E.164, or null when `text` is not a complete, valid phone number. */
export function parsePhoneNumber(text: string): string | null {
  // Numbers pasted from a contacts app carry invisible direction marks.
  const visibleText = text.replace(/[\u200e\u200f\u202a-\u202e]/g, '').trim();
  const phoneNumber = parsePhoneNumberFromString(visibleText, {
    defaultCountry: DEFAULT_COUNTRY,
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number as it is dialled in Turkey: "0532 000 00 01" or "+49 1512 3456789". */
export function formatPhoneNumber(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  if (phoneNumber.country !== DEFAULT_COUNTRY) return phoneNumber.formatInternational();
  return phoneNumber.formatNational().replace(/[()]/g, '');
}
