import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BankAccount, Purchase } from '../../api/billing/billing.api';
import { BottomSheet, Button, ErrorNotice, Notice, Text, useConfirm } from '../../components';
import { CopyableValue } from '../../components/CopyableValue';
import { useFormat } from '../../i18n';
import { useCancelPurchaseMutation } from '../../store/billing/billingEndpoints';
import { usePackageName } from './usePackageName';

interface PurchaseSheetProps {
  purchase: Purchase;
  bankAccount: BankAccount | null;
  isVisible: boolean;
  onClose: () => void;
}

function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, '$& ');
}

/** How to pay for a pending purchase. */
export function PurchaseSheet({ purchase, bankAccount, isVisible, onClose }: PurchaseSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmountInput, formatMoney } = useFormat();
  const getPackageName = usePackageName();
  const confirm = useConfirm();
  const [cancelPurchase] = useCancelPurchaseMutation();
  const [error, setError] = useState<unknown>(null);

  async function handleCancel() {
    const isConfirmed = await confirm({
      title: t('plan.cancelTitle'),
      message: t('plan.cancelMessage'),
      confirmLabel: t('plan.cancel'),
      cancelLabel: t('plan.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await cancelPurchase(purchase.id).unwrap().then(onClose, setError);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('plan.transferTitle')}
      subtitle={getPackageName(purchase)}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('common.done')} onPress={onClose} />
          <Button label={t('plan.cancel')} variant="dangerText" size="small" onPress={handleCancel} />
        </>
      }
    >
      <Text variant="small" color="secondary">
        {t('plan.transferMessage')}
      </Text>
      <CopyableValue label={t('plan.reference')} value={purchase.reference} variant="figure" />
      <CopyableValue
        label={t('plan.amount')}
        value={formatMoney(purchase.price)}
        copiedText={formatAmountInput(purchase.price)}
      />
      {bankAccount ? (
        <>
          <CopyableValue
            label="IBAN"
            value={formatIban(bankAccount.iban)}
            copiedText={bankAccount.iban}
            variant="label"
          />
          <CopyableValue label={t('plan.recipient')} value={bankAccount.holder} variant="label" />
        </>
      ) : (
        <Notice tone="warning" message={t('plan.unavailableMessage')} />
      )}
    </BottomSheet>
  );
}
