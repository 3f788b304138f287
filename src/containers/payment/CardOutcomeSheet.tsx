import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  BottomSheet,
  buildTextRule,
  Button,
  ErrorNotice,
  FormTextField,
  Text,
  useConfirm,
} from '../../components';
import type { Money } from '../../domain/money';
import { useFormat } from '../../i18n';
import { useSheetForm } from '../useSheetForm';

const MAX_APPROVAL_CODE_LENGTH = 40;

interface CardOutcomeSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  instruction: string;
  amount: Money;
  /** Null when the card was not charged. */
  onOutcome: (approvalCode: string | null) => unknown;
  /** Without it, closing the sheet answers that the card was not charged. */
  onPostpone?: () => void;
}

/** Asks staff how a charge on the bank's POS device ended. */
export function CardOutcomeSheet({
  instruction,
  amount,
  onOutcome,
  onPostpone,
  ...sheetProps
}: CardOutcomeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const confirm = useConfirm();
  const { form, saveError, isSaving, handleSubmit } = useSheetForm({
    isVisible: sheetProps.isVisible,
    initialValues: { approvalCode: '' },
    schema: object({ approvalCode: buildTextRule(t, { maxLength: MAX_APPROVAL_CODE_LENGTH }) }),
    onSubmit: ({ approvalCode }) => onOutcome(approvalCode),
    // The outcome itself hides the sheet.
    onClose: () => undefined,
  });

  async function handleNotCharged() {
    const isConfirmed = await confirm({
      title: t('cardCharge.notChargedTitle'),
      message: t('cardCharge.notChargedMessage'),
      confirmLabel: t('cardCharge.notCharged'),
      cancelLabel: t('common.back'),
    });
    if (isConfirmed) await onOutcome(null);
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClose={onPostpone ?? handleNotCharged}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button label={t('cardCharge.approved')} isLoading={isSaving} onPress={handleSubmit} />
          <Button
            label={t('cardCharge.notCharged')}
            variant="dangerText"
            size="small"
            onPress={handleNotCharged}
          />
        </>
      }
    >
      <Text variant="hero" className="text-center">
        {formatMoney(amount)}
      </Text>
      <Text color="secondary" className="text-center">
        {instruction}
      </Text>
      <FormTextField
        form={form}
        name="approvalCode"
        label={t('cardCharge.approvalCode')}
        hint={t('cardCharge.approvalCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </BottomSheet>
  );
}
