import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorNotice, FormTextField, KirkitMark, Notice, Screen, Text } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { useSession } from '../../store/session/sessionHooks';
import { signIn } from '../../store/session/sessionThunks';
import type { AppNavigation } from '../../types/navigation';
import { buildSignInSchema, EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './authForms';
import { AuthLayout } from './AuthLayout';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const { hasExpired } = useSession();
  const [submitError, setSubmitError] = useState<unknown>(null);
  const form = useForm({
    resolver: yupResolver(buildSignInSchema(t)),
    defaultValues: { email: '', password: '' },
  });
  const { isSubmitting } = form.formState;

  const handleSubmit = form.handleSubmit(async (values) => {
    setSubmitError(null);
    await dispatch(signIn(values)).catch(setSubmitError);
  });

  return (
    <AuthLayout>
      <Screen
        title={t('auth.signIn')}
        background="card"
        onBack={() => navigation.popTo('Welcome')}
        footer={
          <>
            <ErrorNotice error={submitError} />
            <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={handleSubmit} />
          </>
        }
      >
        <View className="items-center gap-1 py-4">
          <KirkitMark size={56} />
          <Text variant="figure" className="mt-3 text-center">
            {t('auth.signInHeadline')}
          </Text>
          <Text variant="small" color="secondary" className="text-center">
            {t('auth.signInHint')}
          </Text>
        </View>
        {hasExpired && <Notice tone="warning" message={t('auth.sessionExpired')} />}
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
          autoComplete="current-password"
          onSubmitEditing={isSubmitting ? undefined : () => handleSubmit()}
          {...PASSWORD_INPUT_PROPS}
        />
        <Button
          label={t('passwordReset.link')}
          variant="text"
          size="small"
          className="-mb-3"
          onPress={() => navigation.navigate('PasswordReset')}
        />
        <Button
          label={t('auth.goToRegister')}
          variant="text"
          size="small"
          onPress={() => navigation.replace('Register')}
        />
      </Screen>
    </AuthLayout>
  );
}
