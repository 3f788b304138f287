import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';

import { BottomSheet, buildAmountRule, Button, ErrorNotice, FilterChip, useToast } from '../../../components';
import { AmountField, MethodField, NoteField } from '../../../containers/payment/fields';
import { buildNoteRule } from '../../../containers/payment/paymentForm';
import { useSheetForm } from '../../../containers/useSheetForm';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../../../domain/accounts';
import type { PaymentMethod } from '../../../domain/records';
import { createId } from '../../../platform/random';
import { useSaveMutations } from '../../../store/sync/syncHooks';

interface ExpenseFormValues {
  amount: string;
  category: ExpenseCategory;
  method: PaymentMethod;
  note: string;
}

export function ExpenseSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const saveMutations = useSaveMutations();
  const { form, saveError, isSaving, handleSubmit, handleClose } = useSheetForm<ExpenseFormValues>({
    isVisible,
    initialValues: { amount: '', category: 'fuel', method: 'cash', note: '' },
    schema: object({ amount: buildAmountRule(t), note: buildNoteRule(t) }),
    onSubmit: async (values) => {
      await saveMutations([{ type: 'expense.create', payload: { ...values, id: createId() } }]);
      showSuccess(t('common.saved'));
    },
    onClose,
  });
  const category = useWatch({ control: form.control, name: 'category' });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('cash.addExpense')}
      onClose={handleClose}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button label={t('common.save')} isLoading={isSaving} onPress={handleSubmit} />
        </>
      }
    >
      <AmountField form={form} name="amount" />
      <View
        role="radiogroup"
        aria-label={t('cash.category')}
        className="flex-row flex-wrap justify-center gap-x-2"
      >
        {EXPENSE_CATEGORIES.map((value) => (
          <FilterChip
            key={value}
            label={t(`expenseCategories.${value}`)}
            isSelected={value === category}
            onPress={() => form.setValue('category', value)}
          />
        ))}
      </View>
      <MethodField form={form} name="method" />
      <NoteField form={form} name="note" />
    </BottomSheet>
  );
}
