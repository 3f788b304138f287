import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, type Action } from '../../components';
import { LOW_CREDIT_THRESHOLD } from '../../domain/sms';
import { useBusiness } from '../../store/session/sessionHooks';

export function LowCreditNotice({ action }: { action?: Action }): ReactNode {
  const { t } = useTranslation();
  const { smsCredits } = useBusiness();
  if (smsCredits >= LOW_CREDIT_THRESHOLD) return null;
  return smsCredits === 0 ? (
    <Notice
      tone="danger"
      title={t('errors.no_sms_credits')}
      message={t('sms.noCreditsMessage')}
      action={action}
    />
  ) : (
    <Notice tone="warning" message={t('sms.lowCredits', { count: smsCredits })} action={action} />
  );
}
