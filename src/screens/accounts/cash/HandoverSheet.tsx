import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { BottomSheet, buildAmountRule, FormSwitchRow, Notice, Pill, useToast } from '../../../components';
import { AmountField, NoteField } from '../../../containers/payment/fields';
import { buildNoteRule } from '../../../containers/payment/paymentForm';
import { RemoteSaveFooter } from '../../../containers/payment/RemoteSaveFooter';
import { useSheetForm } from '../../../containers/useSheetForm';
import type { CashHolder } from '../../../domain/accounts';
import {
  clampMoneyToZero,
  isNegativeMoney,
  negateMoney,
  parseTypedAmount,
  subtractMoney,
  ZERO_MONEY,
} from '../../../domain/money';
import { useFormat } from '../../../i18n';
import { createId } from '../../../platform/random';
import { useCreateHandoverMutation } from '../../../store/accounts/accountEndpoints';
import { describeDifference } from './describeDifference';

interface HandoverSheetProps {
  isVisible: boolean;
  holder: CashHolder;
  onClose: () => void;
}

export function HandoverSheet({ isVisible, holder, onClose }: HandoverSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { showSuccess } = useToast();
  const [createHandover] = useCreateHandoverMutation();
  const { userId, displayName: name, amount: expectedAmount } = holder;

  const sheetForm = useSheetForm({
    isVisible,
    initialValues: {
      id: createId(),
      countedAmount: format.formatAmountInput(clampMoneyToZero(expectedAmount)),
      writesOffDifference: false,
      note: '',
    },
    schema: object({ countedAmount: buildAmountRule(t, { allowsZero: true }), note: buildNoteRule(t) }),
    onSubmit: async (values) => {
      await createHandover({ ...values, userId, expectedAmount }).unwrap();
      showSuccess(t('handover.recorded'));
    },
    onClose,
  });
  const { form } = sheetForm;
  const [countedText, writesOff] = useWatch({
    control: form.control,
    name: ['countedAmount', 'writesOffDifference'],
  });
  const countedAmount = parseTypedAmount(countedText);
  const difference = countedAmount && subtractMoney(countedAmount, expectedAmount);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('handover.title')}
      subtitle={name}
      onClose={sheetForm.handleClose}
      footer={<RemoteSaveFooter label={t('handover.confirm')} sheetForm={sheetForm} />}
    >
      {isNegativeMoney(expectedAmount) && (
        <Notice
          message={t('handover.officeOwes', { amount: format.formatMoney(negateMoney(expectedAmount)) })}
        />
      )}
      <AmountField
        form={form}
        name="countedAmount"
        label={t('handover.counted')}
        hint={t('handover.expected', { amount: format.formatMoney(expectedAmount) })}
      />
      {!!difference && (
        <Pill
          label={describeDifference(t, format, difference)}
          tone={difference === ZERO_MONEY ? 'success' : 'warning'}
          className="!self-center"
        />
      )}
      {!!difference && difference !== ZERO_MONEY && (
        <FormSwitchRow
          form={form}
          name="writesOffDifference"
          variant="inset"
          label={t('handover.writeOff')}
          description={t(writesOff ? 'handover.writtenOff' : 'handover.carriedOver', { name })}
        />
      )}
      <NoteField form={form} name="note" />
    </BottomSheet>
  );
}
