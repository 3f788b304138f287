import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, type ButtonProps, ListRow } from '../../../components';
import { useOpenLink } from '../../../containers/useOpenLink';
import type { DebtKind, OpenAccount } from '../../../domain/accounts';
import { countDaysBetween, getLocalDate } from '../../../domain/dates';
import { isPositiveMoney } from '../../../domain/money';
import { useFormat } from '../../../i18n';
import { formatMoney as formatMoneyIn } from '../../../i18n/format';
import { openWhatsAppDraft } from '../../../platform/whatsApp';
import { useBusiness, useCanWrite } from '../../../store/session/sessionHooks';

const AMOUNT_FIELDS = {
  all: 'balance',
  delivered: 'deliveredAmount',
  inProgress: 'inProgressAmount',
  refundDue: 'refundDueAmount',
} as const satisfies Record<DebtKind, keyof OpenAccount>;

interface OpenAccountRowProps {
  account: OpenAccount;
  kind: DebtKind;
  onSendSms: () => void;
}

export function OpenAccountRow({ account, kind, onSendSms }: OpenAccountRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, getToday } = useFormat();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const business = useBusiness();
  const canSendSms = useCanWrite('sendSms');
  const { customerId, phone, balance, deliveredAmount, inProgressAmount, owedSince } = account;
  const name = account.name || t('orders.unknownCustomer');
  const isRefund = kind === 'refundDue';
  const ageInDays = owedSince && countDaysBetween(getLocalDate(owedSince, business.timeZone), getToday());
  const parts = [
    isPositiveMoney(deliveredAmount) && t('debts.delivered', { amount: formatMoney(deliveredAmount) }),
    isPositiveMoney(inProgressAmount) && t('debts.inProgress', { amount: formatMoney(inProgressAmount) }),
  ];

  function openReminder() {
    const { language } = business;
    const amount = formatMoneyIn(balance, language);
    return openWhatsAppDraft({
      phone,
      text: t('debts.reminder', { lng: language, name, business: business.name, amount }),
    });
  }

  function renderButton(label: string, buttonProps: Omit<ButtonProps, 'label'>) {
    return (
      <Button
        label={label}
        accessibilityLabel={t('debts.contact', { action: label, name })}
        variant="secondary"
        size="small"
        className="grow !px-1.5"
        {...buttonProps}
      />
    );
  }

  return (
    <View>
      <ListRow
        title={name}
        subtitle={parts.filter(Boolean).join('\n')}
        leading={<Avatar name={name} />}
        value={formatMoney(account[AMOUNT_FIELDS[kind]])}
        valueColor={isRefund ? 'danger' : owedSince ? 'warning' : 'main'}
        valueCaption={
          typeof ageInDays === 'number' && !isRefund ? t('debts.age', { count: ageInDays }) : undefined
        }
        onPress={() => navigation.navigate('CustomerDetail', { customerId })}
      />
      {!!phone && (
        <View className="flex-row flex-wrap gap-2 pb-4">
          {renderButton(t('orderDetail.call'), {
            icon: 'call-outline',
            onPress: () => openLink(`tel:${phone}`),
          })}
          {!isRefund && isPositiveMoney(balance) && (
            <>
              {canSendSms && renderButton(t('debts.sms'), { icon: 'chatbubble-outline', onPress: onSendSms })}
              {renderButton(t('orderDetail.whatsApp'), {
                icon: 'logo-whatsapp',
                variant: 'success',
                onPress: openReminder,
              })}
            </>
          )}
        </View>
      )}
    </View>
  );
}
