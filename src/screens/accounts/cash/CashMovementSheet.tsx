import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { BottomSheet, buildAmountRule, FormSelectField, useToast } from '../../../components';
import { AmountField, NoteField } from '../../../containers/payment/fields';
import { buildNoteRule } from '../../../containers/payment/paymentForm';
import { RemoteSaveFooter } from '../../../containers/payment/RemoteSaveFooter';
import { useSheetForm } from '../../../containers/useSheetForm';
import { hasPermission } from '../../../domain/permissions';
import type { Schemas } from '../../../domain/records';
import { createId } from '../../../platform/random';
import { useCreateCashMovementMutation } from '../../../store/accounts/accountEndpoints';
import { useListUsersQuery } from '../../../store/business/businessEndpoints';

export type MovementKind = Schemas['CashMovementCreate']['kind'];

interface CashMovementSheetProps {
  isVisible: boolean;
  kind: MovementKind;
  onClose: () => void;
}

export function CashMovementSheet({ isVisible, kind, onClose }: CashMovementSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [createCashMovement] = useCreateCashMovementMutation();
  const { data: users = [] } = useListUsersQuery(undefined);
  const recipients = users.filter(
    ({ active, role }) =>
      active && hasPermission(role, 'recordExpense') && !hasPermission(role, 'manageAccounts'),
  );

  const sheetForm = useSheetForm({
    isVisible,
    initialValues: { id: createId(), amount: '', userId: null as string | null, note: '' },
    schema: object({
      amount: buildAmountRule(t),
      userId: kind === 'advance' ? string().required(t('validation.required')) : string().nullable(),
      note: buildNoteRule(t),
    }),
    onSubmit: async (values) => {
      await createCashMovement({ ...values, kind }).unwrap();
      showSuccess(t('common.saved'));
    },
    onClose,
  });
  const { form } = sheetForm;

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`ledgerKinds.${kind}`)}
      subtitle={t(`cash.movementHints.${kind}`)}
      onClose={sheetForm.handleClose}
      footer={<RemoteSaveFooter label={t('common.save')} sheetForm={sheetForm} />}
    >
      <AmountField form={form} name="amount" />
      {kind === 'advance' && (
        <FormSelectField
          form={form}
          name="userId"
          label={t('cash.recipient')}
          placeholder={t('common.choose')}
          hint={recipients.length === 0 ? t('cash.noRecipients') : undefined}
          options={recipients.map(({ id, displayName }) => ({ value: id, label: displayName }))}
        />
      )}
      <NoteField form={form} name="note" />
    </BottomSheet>
  );
}
