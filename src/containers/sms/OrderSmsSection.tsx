import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, SectionLabel } from '../../components';
import type { Order } from '../../domain/records';
import { useBusiness, useCanWrite } from '../../store/session/sessionHooks';
import { SmsSheet } from '../SmsSheet';
import { useRequiresConnection } from '../useRequiresConnection';
import { SmsLogRow } from './SmsLogRow';

/** An order's messages, and the way to send another. */
export function OrderSmsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { smsCredits } = useBusiness();
  const { offlineHint, requireConnection } = useRequiresConnection();
  const canSend = useCanWrite('sendSms');
  const [isComposing, setIsComposing] = useState(false);
  if (!canSend && order.smsLogs.length === 0) return null;

  return (
    <>
      <SectionLabel label={t('sms.title')} className="-mb-1 mt-1" />
      <ListCard>
        {order.smsLogs.map((log) => (
          <SmsLogRow key={log.id} log={log} />
        ))}
        {canSend && (
          <ListRow
            title={t('sms.sendTitle')}
            subtitle={offlineHint ?? t('sms.creditsLeft', { count: smsCredits })}
            leading={<IconTile icon="chatbubble-outline" tone="info" />}
            hasChevron
            onPress={requireConnection(() => setIsComposing(true))}
          />
        )}
      </ListCard>
      {canSend && (
        <SmsSheet isVisible={isComposing} orderId={order.id} onClose={() => setIsComposing(false)} />
      )}
    </>
  );
}
