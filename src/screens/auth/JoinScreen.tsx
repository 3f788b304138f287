import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { InvitationPreview } from '../../api/staff/staff.api';
import { buildNewPasswordRule, buildTextRule, FormTextField } from '../../components';
import { acceptInvitation, previewInvitation } from '../../store/account/accountThunks';
import { useAppDispatch } from '../../store/hooks';
import type { AppNavigation, StackRoute } from '../../types/navigation';
import { buildCodeRule, CODE_INPUT_PROPS } from './authForms';
import { AuthFormScreen } from './AuthFormScreen';
import { AuthIntro } from './AuthIntro';
import { NewPasswordField } from './NewPasswordField';
import { useRequestForm } from './useRequestForm';

type CheckedInvitation = InvitationPreview & { code: string };

interface CodeStepProps {
  initialCode: string;
  onChecked: (invitation: CheckedInvitation) => void;
}

function CodeStep({ initialCode, onChecked }: CodeStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const request = useRequestForm(
    object({ code: buildCodeRule(t) }),
    { code: initialCode },
    async ({ code }) => onChecked({ code, ...(await dispatch(previewInvitation(code))) }),
  );

  return (
    <AuthFormScreen
      title={t('join.title')}
      submitLabel={t('common.continue')}
      request={request}
      onBack={() => navigation.popTo('Welcome')}
    >
      <AuthIntro icon="mail-open-outline" headline={t('join.codeHeadline')} message={t('join.codeMessage')} />
      <FormTextField
        form={request.form}
        name="code"
        label={t('join.code')}
        returnKeyType="go"
        onSubmitEditing={request.handleSubmit}
        {...CODE_INPUT_PROPS}
      />
    </AuthFormScreen>
  );
}

function AccountStep({ invitation, onBack }: { invitation: CheckedInvitation; onBack: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { code, businessName, email, role } = invitation;
  const request = useRequestForm(
    object({ displayName: buildTextRule(t), password: buildNewPasswordRule(t) }),
    { displayName: '', password: '' },
    (values) => dispatch(acceptInvitation({ code, ...values })),
  );

  return (
    <AuthFormScreen title={t('join.title')} submitLabel={t('join.submit')} request={request} onBack={onBack}>
      <AuthIntro
        icon="storefront-outline"
        headline={businessName}
        message={t('join.accountMessage', { role: t(`roles.${role}`), email })}
      />
      <FormTextField
        form={request.form}
        name="displayName"
        nextName="password"
        label={t('auth.displayName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <NewPasswordField
        form={request.form}
        name="password"
        label={t('auth.password')}
        onSubmit={request.handleSubmit}
      />
    </AuthFormScreen>
  );
}

export function JoinScreen(): ReactNode {
  const { params } = useRoute<StackRoute<'Join'>>();
  const [invitation, setInvitation] = useState<CheckedInvitation | null>(null);
  const [code, setCode] = useState(params?.code ?? '');
  const handleBack = () => setInvitation(null);
  // Android's Back and iOS's swipe return to the first step, as the header's arrow does.
  usePreventRemove(invitation !== null, handleBack);

  function handleChecked(checkedInvitation: CheckedInvitation) {
    setCode(checkedInvitation.code);
    setInvitation(checkedInvitation);
  }

  return invitation ? (
    <AccountStep invitation={invitation} onBack={handleBack} />
  ) : (
    <CodeStep initialCode={code} onChecked={handleChecked} />
  );
}
