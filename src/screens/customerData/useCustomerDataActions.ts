import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type SheetAction, useConfirm, useToast } from '../../components';
import { useRequiresConnection } from '../../containers/useRequiresConnection';
import { ZERO_MONEY } from '../../domain/money';
import type { Customer } from '../../domain/records';
import { useFormat } from '../../i18n';
import { useEraseCustomerMutation } from '../../store/customerData/customerDataEndpoints';
import { useCanWrite, usePermission } from '../../store/session/sessionHooks';
import { useSaveContactAction } from './useContactActions';

function useMergeAction(customer: Customer): SheetAction | false {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    useCanWrite('manageBusiness') &&
    !customer.erasedAt && {
      label: t('merging.action'),
      icon: 'git-merge-outline',
      onPress: () => navigation.navigate('MergeCustomers', { customerId: customer.id }),
    }
  );
}

function useEraseAction({ id, name, balance, erasedAt }: Customer): SheetAction | false {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const confirm = useConfirm();
  const { showError, showSuccess } = useToast();
  const { offlineHint, requireConnection } = useRequiresConnection();
  const [eraseCustomer] = useEraseCustomerMutation();

  async function handleErase() {
    const balanceWarning =
      balance !== ZERO_MONEY && t('erasure.balanceWarning', { amount: formatMoney(balance) });
    const isConfirmed = await confirm({
      title: t('erasure.confirmTitle', { name }),
      message: [t('erasure.confirmMessage'), balanceWarning].filter(Boolean).join('\n\n'),
      confirmLabel: t('erasure.confirm'),
      isDestructive: true,
    });
    if (isConfirmed)
      await eraseCustomer(id)
        .unwrap()
        .then(() => showSuccess(t('erasure.erased')), showError);
  }

  // Not `useCanWrite`: the legal duty to erase does not end with the trial.
  return (
    usePermission('manageBusiness') &&
    !erasedAt && {
      label: t('erasure.action'),
      description: offlineHint ?? t('erasure.hint'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: requireConnection(handleErase),
    }
  );
}

export function useCustomerDataActions(customer: Customer): (SheetAction | false)[] {
  return [useSaveContactAction(customer), useMergeAction(customer), useEraseAction(customer)];
}
