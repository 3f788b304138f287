import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '../../../components';
import { useOpenLink } from '../../../containers/useOpenLink';
import type { OpenAccount } from '../../../domain/accounts';
import { formatMoney } from '../../../i18n/format';
import { openWhatsAppDraft } from '../../../platform/whatsApp';
import { useBusiness, useCanWrite } from '../../../store/session/sessionHooks';

export interface OpenAccountActionsProps {
  account: OpenAccount;
  onCollect: () => void;
  onSendSms: () => void;
}

export function OpenAccountActions({
  account: { name, phone, balance },
  isDebt,
  onCollect,
  onSendSms,
}: OpenAccountActionsProps & { isDebt: boolean }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { language, name: businessName } = useBusiness();
  const canCollect = useCanWrite('recordPayment');
  const canSendSms = useCanWrite('sendSms');
  const canRemind = isDebt && !!phone;
  const getLabel = (action: string) => t('debts.contact', { action, name });

  function openReminder() {
    const amount = formatMoney(balance, language);
    const text = t('debts.reminder', { lng: language, name, business: businessName, amount });
    return openWhatsAppDraft({ phone, text });
  }

  return (
    <View className="flex-row items-center justify-end gap-2">
      {isDebt && canCollect && (
        <Button
          label={t('debts.collect')}
          accessibilityLabel={getLabel(t('debts.collect'))}
          variant="tint"
          size="small"
          className="min-w-28 shrink grow"
          onPress={onCollect}
        />
      )}
      {!!phone && (
        <IconButton
          icon="call-outline"
          label={getLabel(t('orderDetail.call'))}
          onPress={() => openLink(`tel:${phone}`)}
        />
      )}
      {canRemind && canSendSms && (
        <IconButton icon="chatbubble-outline" label={getLabel(t('debts.sms'))} onPress={onSendSms} />
      )}
      {canRemind && (
        <IconButton
          icon="logo-whatsapp"
          color="success"
          label={getLabel(t('orderDetail.whatsApp'))}
          onPress={openReminder}
        />
      )}
    </View>
  );
}
