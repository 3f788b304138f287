import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, BottomSheet, Button, ErrorNotice, FormSwitchRow, Notice } from '../../components';
import { isPositiveMoney } from '../../domain/money';
import { useFormat } from '../../i18n';
import { useBusiness } from '../../store/session/sessionHooks';
import { useIsOnline } from '../../store/sync/syncHooks';
import { ConnectionNotice } from '../ConnectionNotice';
import { AllocationList } from './AllocationList';
import { AmountChips } from './AmountChips';
import { ChangeDueField } from './ChangeDueField';
import { AmountField, MethodField, NoteField } from './fields';
import { UnappliedPaymentNotice } from './UnappliedPaymentNotice';
import { CardRefusedError } from './useCardCharge';
import { type CollectionFormOptions, useCollectionForm } from './useCollectionForm';

export interface CollectionSheetProps extends CollectionFormOptions {
  subtitle?: string;
  /** A second button, such as one that finishes without a payment. */
  secondaryAction?: Action;
}

/** Takes one amount for one or several orders of a customer. */
export function CollectionSheet({ subtitle, secondaryAction, ...options }: CollectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmountInput, formatMoney } = useFormat();
  const { discountLimitPercent } = useBusiness();
  const isOnline = useIsOnline();
  const collection = useCollectionForm(options);
  const {
    form,
    amount,
    amountDue,
    unappliedPayments,
    rest,
    method,
    chargesCard,
    canDiscountRest,
    saveError,
    isSaving,
  } = collection;

  function getRemainderDescriptionKey() {
    if (!canDiscountRest) return 'collection.aboveLimit';
    return collection.discountsRest ? 'collection.nothingStaysDue' : 'collection.staysDue';
  }

  function getSubmitLabel() {
    if (amount && isPositiveMoney(amount)) {
      return t(chargesCard ? 'cardCharge.charge' : 'paymentSheet.recordAmount', {
        amount: formatMoney(amount),
      });
    }
    return amount && collection.discountsRest ? t('collection.giveDiscount') : t('paymentSheet.record');
  }

  return (
    <>
      <BottomSheet
        isVisible={options.isVisible}
        title={t('paymentSheet.title')}
        subtitle={subtitle}
        // A charge in progress reports its result here.
        onClose={() => !isSaving && options.onClose()}
        footer={
          <>
            {chargesCard && <ConnectionNotice message={t('cardCharge.needsConnection')} />}
            {saveError instanceof CardRefusedError ? (
              <Notice tone="danger" message={t('cardCharge.refused')} />
            ) : (
              <ErrorNotice error={saveError} />
            )}
            <Button
              label={getSubmitLabel()}
              isDisabled={chargesCard && !isOnline}
              isLoading={isSaving}
              onPress={collection.handleSubmit}
            />
            {secondaryAction && (
              <Button {...secondaryAction} variant="text" size="small" isDisabled={isSaving} />
            )}
          </>
        }
      >
        <UnappliedPaymentNotice payments={unappliedPayments} />
        <AmountField
          form={form}
          name="amount"
          hint={t('paymentSheet.balance', { amount: formatMoney(amountDue) })}
        />
        {unappliedPayments.length === 0 && (
          <AmountChips
            amountDue={amountDue}
            value={amount}
            onChange={(value) => form.setValue('amount', formatAmountInput(value), { shouldValidate: true })}
          />
        )}
        <MethodField form={form} name="method" />
        {amount !== null && isPositiveMoney(rest) && (
          <FormSwitchRow
            form={form}
            name="discountsRest"
            variant="inset"
            label={t('collection.discountRest')}
            description={t(getRemainderDescriptionKey(), {
              amount: formatMoney(rest),
              percent: discountLimitPercent,
            })}
            isDisabled={!canDiscountRest && !collection.discountsRest}
          />
        )}
        {collection.allocations.length > 1 && <AllocationList allocations={collection.allocations} />}
        {method === 'cash' && <ChangeDueField form={form} amount={amount} />}
        <NoteField form={form} name="note" />
      </BottomSheet>
      {collection.approvalSheet}
    </>
  );
}
