import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserUpdate } from '../../api/staff/staff.api';
import { BottomSheet, Button, ErrorNotice, Notice, useConfirm } from '../../components';
import { ConnectionNotice } from '../../containers/ConnectionNotice';
import { useRequiresConnection } from '../../containers/useRequiresConnection';
import type { User } from '../../domain/records';
import { playHapticFeedback } from '../../platform/haptics';
import { useCurrentUser, useIsReadOnly } from '../../store/session/sessionHooks';
import { useUpdateUserMutation } from '../../store/staff/staffEndpoints';
import { RoleField } from './RoleField';

interface MemberSheetProps {
  user: User;
  /** True when `user` is the only active administrator, whose role cannot change. */
  isLastAdministrator: boolean;
  isVisible: boolean;
  onClose: () => void;
}

export function MemberSheet({ user, isLastAdministrator, isVisible, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOwnAccount = useCurrentUser().id === user.id;
  const isReadOnly = useIsReadOnly();
  const { isOffline } = useRequiresConnection();
  const [updateUser, { error, reset }] = useUpdateUserMutation();
  const [chosenRole, setChosenRole] = useState<User['role'] | null>(null);
  const role = chosenRole ?? user.role;
  const lockedRoleMessage =
    (isReadOnly && t('errors.read_only')) || (isLastAdministrator && t('errors.last_administrator'));

  async function saveChanges(changes: Omit<UserUpdate, 'id'>) {
    if ((await updateUser({ id: user.id, ...changes })).error) return;
    playHapticFeedback('success');
    onClose();
  }

  async function handleSave() {
    const question = {
      title: t('staff.stepDownTitle'),
      message: t('staff.stepDownMessage'),
      confirmLabel: t('common.continue'),
      isDestructive: true,
    };
    if (!isOwnAccount || (await confirm(question)))
      await saveChanges(user.active ? { role } : { role, active: true });
  }

  async function handleDeactivate() {
    const isConfirmed = await confirm({
      title: t('staff.deactivateTitle', { name: user.displayName }),
      message: t('staff.deactivateMessage'),
      confirmLabel: t('staff.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) await saveChanges({ active: false });
  }

  function handleHidden() {
    setChosenRole(null);
    reset();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={user.displayName}
      subtitle={user.email}
      onClose={onClose}
      onHidden={handleHidden}
      footer={
        <>
          <ConnectionNotice />
          <ErrorNotice error={error} />
          {!lockedRoleMessage && (
            <Button
              label={t(user.active ? 'staff.saveRole' : 'staff.reactivate')}
              isDisabled={isOffline || (user.active && role === user.role)}
              onPress={handleSave}
            />
          )}
          {user.active && !isOwnAccount && (
            <Button
              label={t('staff.deactivate')}
              variant="dangerText"
              size="small"
              isDisabled={isOffline}
              onPress={handleDeactivate}
            />
          )}
        </>
      }
    >
      {lockedRoleMessage ? (
        <Notice tone="warning" icon="lock-closed-outline" message={lockedRoleMessage} />
      ) : (
        <RoleField value={role} onChange={setChosenRole} />
      )}
    </BottomSheet>
  );
}
