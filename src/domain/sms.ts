import type { Schemas } from './records';

export type SmsLog = Schemas['SmsLog'];
export type SmsSettings = Schemas['SmsSettings'];
export type SmsTemplate = Schemas['SmsTemplate'];
export type SmsTemplateType = Schemas['SmsTemplateType'];
export type SmsPlaceholder = Schemas['SmsPlaceholder'];

const CHARACTERS_PER_CREDIT = 160;
export const MAX_SMS_LENGTH = 3 * CHARACTERS_PER_CREDIT;
export const LOW_CREDIT_THRESHOLD = 10;

const TOKEN_PATTERN = /\{[^{}]*\}/g;

/** Counts code points of the trimmed text, as the server does. */
export function countCharacters(body: string): number {
  return Array.from(body.trim()).length;
}

export function countCredits(body: string): number {
  return Math.ceil(countCharacters(body) / CHARACTERS_PER_CREDIT);
}

function findPlaceholder(token: string, placeholders: SmsPlaceholder[]): SmsPlaceholder | undefined {
  return placeholders.find(({ tokens }) => Object.values(tokens).includes(token));
}

export function findUnknownToken(body: string, placeholders: SmsPlaceholder[]): string | undefined {
  return body.match(TOKEN_PATTERN)?.find((token) => !findPlaceholder(token, placeholders));
}

export function renderPreview(body: string, placeholders: SmsPlaceholder[]): string {
  return body
    .replace(TOKEN_PATTERN, (token) => findPlaceholder(token, placeholders)?.example ?? token)
    .trim();
}

export function isAutomaticTemplate(type: SmsTemplateType): boolean {
  return type !== 'paymentReminder';
}

/** The credits that the automatic messages of one order use, from booking to delivery. */
export function countCreditsPerOrder({ templates, placeholders }: SmsSettings): number {
  return templates
    .filter(({ isEnabled }) => isEnabled)
    .reduce((creditCount, { body }) => creditCount + countCredits(renderPreview(body, placeholders)), 0);
}

/** An outdated text is no longer true, and an erased customer's text is gone. */
export function isResendable({ status, failure, isResent, body }: SmsLog): boolean {
  return status === 'failed' && failure !== 'outdated' && !isResent && body !== '';
}
