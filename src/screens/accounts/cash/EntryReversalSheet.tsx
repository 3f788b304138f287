import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { BottomSheet, FormTextField, useToast } from '../../../components';
import { buildNoteRule } from '../../../containers/payment/paymentForm';
import { RemoteSaveFooter } from '../../../containers/payment/RemoteSaveFooter';
import { useSheetForm } from '../../../containers/useSheetForm';
import { createId } from '../../../platform/random';
import type { CashEntry } from '../../../storage/cashQueries';
import { useReverseLedgerEntryMutation } from '../../../store/accounts/accountEndpoints';
import { LedgerEntryRow } from './LedgerEntryRow';

interface EntryReversalSheetProps {
  isVisible: boolean;
  entry: CashEntry;
  onClose: () => void;
}

export function EntryReversalSheet({ isVisible, entry, onClose }: EntryReversalSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [reverseEntry] = useReverseLedgerEntryMutation();
  const sheetForm = useSheetForm({
    isVisible,
    initialValues: { id: createId(), reason: '' },
    schema: object({ reason: buildNoteRule(t, { isRequired: true }) }),
    onSubmit: async (values) => {
      await reverseEntry({ ...values, entryId: entry.id }).unwrap();
      showSuccess(t('common.saved'));
    },
    onClose,
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('cash.reverseEntry')}
      onClose={sheetForm.handleClose}
      footer={<RemoteSaveFooter label={t('cash.reverseEntry')} variant="danger" sheetForm={sheetForm} />}
    >
      <LedgerEntryRow entry={entry} />
      <FormTextField
        form={sheetForm.form}
        name="reason"
        label={t('reversal.reason')}
        hint={t('cash.reverseHint')}
      />
    </BottomSheet>
  );
}
