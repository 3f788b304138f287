import type { TFunction } from 'i18next';
import { object, type ObjectSchema, string } from 'yup';

import type { RegisterRequest, SignInRequest } from '../../api/auth/auth.api';
import { buildEmailRule, buildNewPasswordRule, buildTextRule } from '../../components';

export type RegisterValues = Pick<RegisterRequest, 'businessName' | 'displayName' | 'email' | 'password'>;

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

export function buildRegisterSchema(t: TFunction): ObjectSchema<RegisterValues> {
  return object({
    businessName: buildTextRule(t),
    displayName: buildTextRule(t),
    email: buildEmailRule(t),
    password: buildNewPasswordRule(t),
  });
}

export function buildSignInSchema(t: TFunction): ObjectSchema<SignInRequest> {
  return object({ email: buildEmailRule(t), password: string().required(t('validation.required')) });
}
