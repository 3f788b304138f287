import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { InvitationPreview } from '../../api/staff/staff.api';
import { buildNewPasswordRule, buildTextRule, FormTextField } from '../../components';
import { acceptInvitation, previewInvitation } from '../../store/account/accountThunks';
import { useAppDispatch } from '../../store/hooks';
import type { AppNavigation, StackRoute } from '../../types/navigation';
import { buildCodeRule, CODE_INPUT_PROPS, useRequestForm } from './accountForms';
import { AuthStep } from './AuthStep';
import { NewPasswordField } from './NewPasswordField';

type CheckedInvitation = InvitationPreview & { code: string };

function CodeStep({ onChecked }: { onChecked: (invitation: CheckedInvitation) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { params } = useRoute<StackRoute<'Join'>>();
  const dispatch = useAppDispatch();
  const request = useRequestForm(
    object({ code: buildCodeRule(t) }),
    { code: params?.code ?? '' },
    async ({ code }) => onChecked({ code, ...(await dispatch(previewInvitation(code))) }),
  );

  return (
    <AuthStep
      title={t('join.title')}
      icon="mail-open-outline"
      headline={t('join.codeHeadline')}
      message={t('join.codeMessage')}
      submitLabel={t('common.continue')}
      request={request}
      onBack={() => navigation.popTo('Welcome')}
    >
      <FormTextField
        form={request.form}
        name="code"
        label={t('join.code')}
        returnKeyType="go"
        onSubmitEditing={request.handleSubmit}
        {...CODE_INPUT_PROPS}
      />
    </AuthStep>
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
    <AuthStep
      title={t('join.title')}
      icon="storefront-outline"
      headline={businessName}
      message={t('join.accountMessage', { role: t(`roles.${role}`), email })}
      submitLabel={t('join.submit')}
      request={request}
      onBack={onBack}
    >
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
    </AuthStep>
  );
}

export function JoinScreen(): ReactNode {
  const [invitation, setInvitation] = useState<CheckedInvitation | null>(null);
  return invitation ? (
    <AccountStep invitation={invitation} onBack={() => setInvitation(null)} />
  ) : (
    <CodeStep onChecked={setInvitation} />
  );
}
