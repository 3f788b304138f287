import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Pill, Text, useToast } from '../../components';
import { formatPhoneNumber } from '../../domain/phone';
import { isResendable, type SmsLog } from '../../domain/sms';
import { useFormat } from '../../i18n';
import { useCanWrite } from '../../store/session/sessionHooks';
import { useResendSmsMutation } from '../../store/sms/smsEndpoints';
import { useRequiresConnection } from '../useRequiresConnection';

const STATUS_TONES = { queued: 'neutral', sent: 'success', failed: 'danger', skipped: 'neutral' } as const;

export function SmsLogRow({ log }: { log: SmsLog }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { showError } = useToast();
  const { requireConnection } = useRequiresConnection();
  const [resendSms] = useResendSmsMutation();
  const canResend = useCanWrite('sendSms') && isResendable(log);
  const status = log.failure === 'outdated' ? 'skipped' : log.status;

  return (
    <View className="gap-2 py-3">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="label">
            {log.templateType ? t(`sms.templateNames.${log.templateType}`) : t('sms.message')}
          </Text>
          <Text variant="caption" color="muted">
            {[formatDateTime(log.at), formatPhoneNumber(log.to)].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Pill label={t(`sms.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      {!!log.body && (
        <Text variant="small" color="secondary">
          {log.body}
        </Text>
      )}
      {log.failure && (
        <View className="items-start gap-2">
          <Text variant="small" color={isResendable(log) ? 'danger' : 'muted'}>
            {log.isResent ? t('sms.resent') : t(`sms.failures.${log.failure}`)}
          </Text>
          {canResend && (
            <Button
              label={t('sms.resend')}
              icon="refresh"
              variant="tint"
              size="small"
              onPress={requireConnection(() => resendSms(log.id).unwrap().catch(showError))}
            />
          )}
        </View>
      )}
    </View>
  );
}
