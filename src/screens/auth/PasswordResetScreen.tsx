import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { buildEmailRule, buildNewPasswordRule, Button, FormTextField, useToast } from '../../components';
import { requestPasswordReset, resetPassword } from '../../store/account/accountThunks';
import { useAppDispatch } from '../../store/hooks';
import type { AppNavigation, StackRoute } from '../../types/navigation';
import { buildCodeRule, CODE_INPUT_PROPS, EMAIL_INPUT_PROPS } from './authForms';
import { AuthFormScreen } from './AuthFormScreen';
import { AuthIntro } from './AuthIntro';
import { NewPasswordField } from './NewPasswordField';
import { useRequestForm } from './useRequestForm';

interface EmailStepProps {
  initialEmail: string;
  onRequested: (email: string) => void;
}

function EmailStep({ initialEmail, onRequested }: EmailStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const request = useRequestForm(
    object({ email: buildEmailRule(t) }),
    { email: initialEmail },
    async ({ email }) => {
      await dispatch(requestPasswordReset(email));
      onRequested(email);
    },
  );

  return (
    <AuthFormScreen
      title={t('passwordReset.title')}
      submitLabel={t('passwordReset.sendCode')}
      request={request}
      onBack={() => navigation.popTo('SignIn')}
    >
      <AuthIntro
        icon="key-outline"
        headline={t('passwordReset.link')}
        message={t('passwordReset.emailMessage')}
      />
      <FormTextField
        form={request.form}
        name="email"
        label={t('auth.email')}
        returnKeyType="send"
        onSubmitEditing={request.handleSubmit}
        {...EMAIL_INPUT_PROPS}
      />
    </AuthFormScreen>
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
    <AuthFormScreen
      title={t('passwordReset.title')}
      submitLabel={t('passwordReset.submit')}
      request={request}
      onBack={onBack}
    >
      <AuthIntro
        icon="mail-unread-outline"
        headline={t('passwordReset.codeHeadline')}
        message={t('passwordReset.codeMessage', { email })}
      />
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
    </AuthFormScreen>
  );
}

export function PasswordResetScreen(): ReactNode {
  const { params } = useRoute<StackRoute<'PasswordReset'>>();
  const [{ email, isRequested }, setState] = useState({ email: params?.email ?? '', isRequested: false });
  const handleBack = () => setState({ email, isRequested: false });
  // Android's Back and iOS's swipe return to the first step, as the header's arrow does.
  usePreventRemove(isRequested, handleBack);

  return isRequested ? (
    <PasswordStep email={email} onBack={handleBack} />
  ) : (
    <EmailStep
      initialEmail={email}
      onRequested={(requestedEmail) => setState({ email: requestedEmail, isRequested: true })}
    />
  );
}
