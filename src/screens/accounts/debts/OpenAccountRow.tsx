import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, ListRow, useIsWide } from '../../../components';
import type { DebtKind, OpenAccount } from '../../../domain/accounts';
import { countDaysBetween, getLocalDate } from '../../../domain/dates';
import { isPositiveMoney } from '../../../domain/money';
import { formatPhoneNumber } from '../../../domain/phone';
import { useFormat } from '../../../i18n';
import { useBusiness } from '../../../store/session/sessionHooks';
import { OpenAccountActions, type OpenAccountActionsProps } from './OpenAccountActions';

const AMOUNT_FIELDS = {
  all: 'balance',
  delivered: 'deliveredAmount',
  inProgress: 'inProgressAmount',
  refundDue: 'refundDueAmount',
} as const satisfies Record<DebtKind, keyof OpenAccount>;

const PART_KINDS = ['delivered', 'inProgress', 'refundDue'] as const;

export function OpenAccountRow({
  kind,
  ...actionProps
}: OpenAccountActionsProps & { kind: DebtKind }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, getToday } = useFormat();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { timeZone } = useBusiness();
  const { account } = actionProps;
  const { customerId, name, phone, owedSince } = account;
  const amount = account[AMOUNT_FIELDS[kind]];
  const isRefund = kind === 'refundDue';

  function describeParts() {
    const partKinds = PART_KINDS.filter((partKind) => isPositiveMoney(account[AMOUNT_FIELDS[partKind]]));
    return partKinds.map((partKind) => {
      const label = t(`debts.kinds.${partKind}`);
      const partAmount = account[AMOUNT_FIELDS[partKind]];
      return partKinds.length === 1 && partAmount === amount ? label : `${label} ${formatMoney(partAmount)}`;
    });
  }

  function describeAge() {
    if (!owedSince || isRefund) return undefined;
    const count = countDaysBetween(getLocalDate(owedSince, timeZone), getToday());
    return count === 0 ? t('debts.ageToday') : t('debts.age', { count });
  }

  const details = [isWide && phone && formatPhoneNumber(phone), ...describeParts()];

  return (
    <View className={isWide ? 'flex-row items-center gap-6' : 'pb-4'}>
      <ListRow
        title={name}
        subtitle={details.filter(Boolean).join(isWide ? ' · ' : '\n')}
        leading={<Avatar name={name} />}
        value={formatMoney(amount)}
        valueColor={isRefund ? 'danger' : owedSince ? 'warning' : 'main'}
        valueCaption={describeAge()}
        className={isWide ? 'flex-1' : ''}
        onPress={() => navigation.navigate('CustomerDetail', { customerId })}
      />
      <OpenAccountActions {...actionProps} isDebt={!isRefund && isPositiveMoney(account.balance)} />
    </View>
  );
}
