import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Notice } from '../../components';
import { getErrorCode, getErrorMessage, useFormat } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { registerBusiness } from '../../store/session/sessionThunks';
import type { AppNavigation } from '../../types/navigation';
import { buildRegisterSchema, EMAIL_INPUT_PROPS } from './authForms';
import { AuthFormScreen } from './AuthFormScreen';
import { NewPasswordField } from './NewPasswordField';
import { useRequestForm } from './useRequestForm';

export function RegisterScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const request = useRequestForm(
    buildRegisterSchema(t),
    { businessName: '', displayName: '', email: '', password: '' },
    async (values, { setError }) => {
      try {
        await dispatch(registerBusiness({ ...values, language }));
      } catch (error) {
        if (getErrorCode(error) !== 'email_taken') throw error;
        setError('email', { message: getErrorMessage(error) }, { shouldFocus: true });
      }
    },
  );
  const { form } = request;

  return (
    <AuthFormScreen
      title={t('auth.registerTitle')}
      submitLabel={t('auth.register')}
      request={request}
      onBack={() => navigation.popTo('Welcome')}
    >
      <Notice icon="gift-outline" message={t('auth.trialNotice')} />
      <FormTextField
        form={form}
        name="businessName"
        nextName="displayName"
        label={t('auth.businessName')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormTextField
        form={form}
        name="displayName"
        nextName="email"
        label={t('auth.displayName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        form={form}
        name="email"
        nextName="password"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
      />
      <NewPasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        onSubmit={request.handleSubmit}
      />
      <Button
        label={t('auth.goToSignIn')}
        variant="text"
        size="small"
        onPress={() => navigation.replace('SignIn')}
      />
    </AuthFormScreen>
  );
}
