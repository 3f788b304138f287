import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

import { countCharacters, countCredits, MAX_SMS_LENGTH } from '../../domain/sms';

/** "84 characters · 1 credit" */
export function describeSmsCost(t: TFunction, body: string): string {
  return `${t('sms.characters', { count: countCharacters(body) })} · ${t('sms.credits', { count: countCredits(body) })}`;
}

/** The limit applies to the text itself, and to what `render` makes of it. */
export function buildSmsBodyRule(t: TFunction, render = (body: string) => body): StringSchema<string> {
  return string()
    .trim()
    .required(t('sms.emptyMessage'))
    .test('length', t('validation.tooLong', { max: MAX_SMS_LENGTH }), (body) =>
      [body, render(body)].every((text) => countCharacters(text) <= MAX_SMS_LENGTH),
    );
}
