import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FormTextField, Notice } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { useSession } from '../../store/session/sessionHooks';
import { signIn } from '../../store/session/sessionThunks';
import type { AppNavigation } from '../../types/navigation';
import { buildSignInSchema, EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './authForms';
import { AuthFormScreen } from './AuthFormScreen';
import { AuthIntro } from './AuthIntro';
import { useRequestForm } from './useRequestForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const { hasExpired, hasForwardedPayments } = useSession();
  const request = useRequestForm(buildSignInSchema(t), { email: '', password: '' }, (values) =>
    dispatch(signIn(values)),
  );
  const { form } = request;
  const handleForgotPassword = () =>
    navigation.navigate('PasswordReset', { email: form.getValues('email') || undefined });

  return (
    <AuthFormScreen
      title={t('auth.signIn')}
      submitLabel={t('auth.signIn')}
      request={request}
      onBack={() => navigation.popTo('Welcome')}
    >
      <AuthIntro icon="log-in-outline" headline={t('auth.signInHeadline')} message={t('auth.signInHint')} />
      {hasExpired && (
        <Notice
          tone="warning"
          message={t(hasForwardedPayments ? 'sync.paymentsForwarded' : 'auth.sessionExpired')}
        />
      )}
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
        onSubmitEditing={request.handleSubmit}
        {...PASSWORD_INPUT_PROPS}
      />
      <View>
        <Button label={t('passwordReset.link')} variant="text" size="small" onPress={handleForgotPassword} />
        <Button
          label={t('auth.goToRegister')}
          variant="text"
          size="small"
          onPress={() => navigation.replace('Register')}
        />
      </View>
    </AuthFormScreen>
  );
}
