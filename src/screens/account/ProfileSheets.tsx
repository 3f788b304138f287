import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import {
  BottomSheet,
  buildNewPasswordRule,
  buildTextRule,
  Button,
  ErrorNotice,
  FormTextField,
  useToast,
} from '../../components';
import { useSheetForm } from '../../containers/useSheetForm';
import { useChangePasswordMutation, useUpdateProfileMutation } from '../../store/account/accountEndpoints';
import { useCurrentUser } from '../../store/session/sessionHooks';
import { PASSWORD_INPUT_PROPS } from '../auth/authForms';
import { NewPasswordField } from '../auth/NewPasswordField';

interface ProfileSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function NameSheet({ isVisible, onClose }: ProfileSheetProps): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();
  const { form, saveError, isSaving, handleSubmit, handleClose } = useSheetForm({
    isVisible,
    schema: object({ displayName: buildTextRule(t) }),
    initialValues: { displayName },
    onSubmit: (values) => updateProfile(values).unwrap(),
    onClose,
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('profile.changeName')}
      onClose={handleClose}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button label={t('common.save')} isLoading={isSaving} onPress={handleSubmit} />
        </>
      }
    >
      <FormTextField
        form={form}
        name="displayName"
        label={t('auth.displayName')}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={handleSubmit}
      />
    </BottomSheet>
  );
}

export function PasswordSheet({ isVisible, onClose }: ProfileSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [changePassword] = useChangePasswordMutation();
  const { form, saveError, isSaving, handleSubmit, handleClose } = useSheetForm({
    isVisible,
    schema: object({
      currentPassword: string().required(t('validation.required')),
      newPassword: buildNewPasswordRule(t),
    }),
    initialValues: { currentPassword: '', newPassword: '' },
    async onSubmit(values) {
      await changePassword(values).unwrap();
      showSuccess(t('profile.passwordChanged'));
    },
    onClose,
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('profile.changePassword')}
      subtitle={t('profile.passwordHint')}
      onClose={handleClose}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button label={t('common.save')} isLoading={isSaving} onPress={handleSubmit} />
        </>
      }
    >
      <FormTextField
        form={form}
        name="currentPassword"
        nextName="newPassword"
        label={t('profile.currentPassword')}
        autoComplete="current-password"
        {...PASSWORD_INPUT_PROPS}
        returnKeyType="next"
      />
      <NewPasswordField
        form={form}
        name="newPassword"
        label={t('profile.newPassword')}
        onSubmit={handleSubmit}
      />
    </BottomSheet>
  );
}
