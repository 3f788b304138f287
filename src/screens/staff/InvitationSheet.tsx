import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invitation } from '../../api/staff/staff.api';
import { BottomSheet, Button, ErrorNotice, Notice, Text, useConfirm } from '../../components';
import { CopyableValue } from '../../components/CopyableValue';
import { useFormat } from '../../i18n';
import { openWhatsAppDraft } from '../../platform/whatsApp';
import { useBusiness } from '../../store/session/sessionHooks';
import { useRevokeInvitationMutation } from '../../store/staff/staffEndpoints';

interface InvitationSheetProps {
  invitation: Invitation;
  isVisible: boolean;
  onClose: () => void;
}

export function InvitationSheet({ invitation, isVisible, onClose }: InvitationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const confirm = useConfirm();
  const business = useBusiness();
  const [revokeInvitation] = useRevokeInvitationMutation();
  const [error, setError] = useState<unknown>(null);
  const { id, email, role, code, url, isEmailed, expiresAt } = invitation;

  function handleShare() {
    const message = t('staff.shareMessage', { businessName: business.name, code, lng: business.language });
    return openWhatsAppDraft({ phone: '', text: [message, url].filter(Boolean).join('\n') }).catch(setError);
  }

  async function handleRevoke() {
    const isConfirmed = await confirm({
      title: t('staff.revokeTitle'),
      message: t('staff.revokeMessage', { email }),
      confirmLabel: t('staff.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) await revokeInvitation(id).unwrap().then(onClose, setError);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('staff.invitation')}
      subtitle={t(`roles.${role}`)}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('staff.shareByWhatsApp')}
            icon="logo-whatsapp"
            variant="success"
            onPress={handleShare}
          />
          <Button label={t('staff.revoke')} variant="dangerText" size="small" onPress={handleRevoke} />
        </>
      }
    >
      <Notice
        tone={isEmailed ? 'info' : 'warning'}
        icon="mail-outline"
        message={t(isEmailed ? 'staff.emailed' : 'staff.notEmailed', { email })}
      />
      <CopyableValue label={t('join.code')} value={code} variant="figure" />
      <Text variant="small" color="secondary">
        {t('staff.codeHint', { time: formatDateTime(expiresAt) })}
      </Text>
    </BottomSheet>
  );
}
