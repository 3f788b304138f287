import type { TFunction } from 'i18next';
import { type AnyObjectSchema, object, string, type StringSchema } from 'yup';

import { buildEmailRule, buildNewPasswordRule, buildTextRule } from '../../components';

const CODE_LENGTH = 10;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'go',
} as const;

export const CODE_INPUT_PROPS = {
  placeholder: 'XXXXX-XXXXX',
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
  autoCorrect: false,
} as const;

/** Also accepts a pasted message or link that holds a code. The server ignores case and punctuation. */
export function buildCodeRule(t: TFunction): StringSchema<string> {
  return string()
    .defined()
    .transform((text: string) => /\b[0-9A-Z]{5}-[0-9A-Z]{5}\b/.exec(text)?.[0] ?? text.trim())
    .test('code', t('join.codeInvalid'), (code) => code.replace(/[\s-]/g, '').length === CODE_LENGTH);
}

export function buildRegisterSchema(t: TFunction): AnyObjectSchema {
  return object({
    businessName: buildTextRule(t),
    displayName: buildTextRule(t),
    email: buildEmailRule(t),
    password: buildNewPasswordRule(t),
  });
}

export function buildSignInSchema(t: TFunction): AnyObjectSchema {
  return object({ email: buildEmailRule(t), password: string().required(t('validation.required')) });
}
