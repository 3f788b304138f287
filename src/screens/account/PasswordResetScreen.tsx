import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { buildEmailRule, buildNewPasswordRule, Button, FormTextField, useToast } from '../../components';
import { requestPasswordReset, resetPassword } from '../../store/account/accountThunks';
import { useAppDispatch } from '../../store/hooks';
import type { AppNavigation } from '../../types/navigation';
import { EMAIL_INPUT_PROPS } from '../auth/authForms';
import { buildCodeRule, CODE_INPUT_PROPS, useRequestForm } from './accountForms';
import { AuthStep } from './AuthStep';
import { NewPasswordField } from './NewPasswordField';

function EmailStep({ onRequested }: { onRequested: (email: string) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const request = useRequestForm(object({ email: buildEmailRule(t) }), { email: '' }, async ({ email }) => {
    await dispatch(requestPasswordReset(email));
    onRequested(email);
  });

  return (
    <AuthStep
      title={t('passwordReset.title')}
      icon="key-outline"
      headline={t('passwordReset.link')}
      message={t('passwordReset.emailMessage')}
      submitLabel={t('passwordReset.sendCode')}
      request={request}
      onBack={() => navigation.popTo('SignIn')}
    >
      <FormTextField
        form={request.form}
        name="email"
        label={t('auth.email')}
        returnKeyType="send"
        onSubmitEditing={request.handleSubmit}
        {...EMAIL_INPUT_PROPS}
      />
    </AuthStep>
  );
}

function PasswordStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError, showInfo } = useToast();
  const request = useRequestForm(
    object({ code: buildCodeRule(t), password: buildNewPasswordRule(t) }),
    { code: '', password: '' },
    (values) => dispatch(resetPassword({ email, ...values })),
  );
  const handleResend = () =>
    dispatch(requestPasswordReset(email)).then(() => showInfo(t('passwordReset.resent')), showError);

  return (
    <AuthStep
      title={t('passwordReset.title')}
      icon="mail-unread-outline"
      headline={t('passwordReset.codeHeadline')}
      message={t('passwordReset.codeMessage', { email })}
      submitLabel={t('passwordReset.submit')}
      request={request}
      onBack={onBack}
    >
      <FormTextField
        form={request.form}
        name="code"
        nextName="password"
        label={t('passwordReset.code')}
        {...CODE_INPUT_PROPS}
      />
      <NewPasswordField
        form={request.form}
        name="password"
        label={t('profile.newPassword')}
        onSubmit={request.handleSubmit}
      />
      <Button label={t('passwordReset.resend')} variant="text" size="small" onPress={handleResend} />
    </AuthStep>
  );
}

export function PasswordResetScreen(): ReactNode {
  const [email, setEmail] = useState<string | null>(null);
  return email ? (
    <PasswordStep email={email} onBack={() => setEmail(null)} />
  ) : (
    <EmailStep onRequested={setEmail} />
  );
}
