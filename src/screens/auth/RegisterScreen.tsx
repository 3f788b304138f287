import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormTextField, Notice, Screen } from '../../components';
import { getErrorCode, getErrorMessage, useFormat } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { registerBusiness } from '../../store/session/sessionThunks';
import type { AppNavigation } from '../../types/navigation';
import { buildRegisterSchema, EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './authForms';
import { AuthLayout } from './AuthLayout';

export function RegisterScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const [submitError, setSubmitError] = useState<unknown>(null);
  const form = useForm({
    resolver: yupResolver(buildRegisterSchema(t)),
    defaultValues: { businessName: '', displayName: '', email: '', password: '' },
  });
  const { isSubmitting } = form.formState;

  const handleSubmit = form.handleSubmit(async (values) => {
    setSubmitError(null);
    try {
      await dispatch(registerBusiness({ ...values, language }));
    } catch (error) {
      if (getErrorCode(error) === 'email_taken') form.setError('email', { message: getErrorMessage(error) });
      else setSubmitError(error);
    }
  });

  return (
    <AuthLayout>
      <Screen
        title={t('auth.registerTitle')}
        background="card"
        onBack={() => navigation.popTo('Welcome')}
        footer={
          <>
            <ErrorNotice error={submitError} />
            <Button label={t('auth.register')} isLoading={isSubmitting} onPress={handleSubmit} />
          </>
        }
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
        <FormTextField
          form={form}
          name="password"
          label={t('auth.password')}
          hint={t('auth.passwordHint')}
          autoComplete="new-password"
          onSubmitEditing={isSubmitting ? undefined : () => handleSubmit()}
          {...PASSWORD_INPUT_PROPS}
        />
        <Button
          label={t('auth.goToSignIn')}
          variant="text"
          size="small"
          onPress={() => navigation.replace('SignIn')}
        />
      </Screen>
    </AuthLayout>
  );
}
