import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import type { Invitation } from '../../api/staff/staff.api';
import { BottomSheet, buildEmailRule, Button, ErrorNotice, FormTextField, Notice } from '../../components';
import { useSheetForm } from '../../containers/useSheetForm';
import type { Role } from '../../domain/records';
import { getErrorCode } from '../../i18n';
import { createId } from '../../platform/random';
import { useCreateInvitationMutation } from '../../store/staff/staffEndpoints';
import { EMAIL_INPUT_PROPS } from '../auth/authForms';
import { RoleField, ROLES } from './RoleField';

interface InviteSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onInvited: (invitation: Invitation) => void;
}

export function InviteSheet({ isVisible, onClose, onInvited }: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const [createInvitation] = useCreateInvitationMutation();
  const { form, saveError, isSaving, handleSubmit, handleClose } = useSheetForm<{
    email: string;
    role: Role;
  }>({
    isVisible,
    schema: object({ email: buildEmailRule(t), role: string().oneOf(ROLES).required() }),
    initialValues: { email: '', role: 'field' },
    onSubmit: async (values) => onInvited(await createInvitation({ id: createId(), ...values }).unwrap()),
    onClose,
  });
  const isEmailTaken = !!saveError && getErrorCode(saveError) === 'email_taken';

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('staff.invite')}
      onClose={handleClose}
      footer={
        <>
          {isEmailTaken ? (
            <Notice tone="danger" message={t('staff.emailTaken')} />
          ) : (
            <ErrorNotice error={saveError} />
          )}
          <Button label={t('staff.sendInvitation')} isLoading={isSaving} onPress={handleSubmit} />
        </>
      }
    >
      <FormTextField
        form={form}
        name="email"
        label={t('auth.email')}
        hint={t('staff.emailHint')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        textContentType="none"
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
      />
    </BottomSheet>
  );
}
