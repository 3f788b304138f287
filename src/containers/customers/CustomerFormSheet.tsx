import { type ReactNode, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ErrorNotice, FormPhoneField, FormTextField, Notice } from '../../components';
import { parsePhoneNumber } from '../../domain/phone';
import type { Customer } from '../../domain/records';
import { useFormDraft } from '../useFormDraft';
import { useSheetForm } from '../useSheetForm';
import { AddressDetailFields, AddressFields } from './AddressFields';
import { buildCustomerSchema, type CustomerFormValues } from './customerForm';
import { KnownPhoneNotice } from './KnownPhoneNotice';

interface CustomerFormSheetProps {
  isVisible: boolean;
  initialValues: CustomerFormValues;
  /** The customer being edited. Without it, the form also takes a first address. */
  customerId?: string;
  requiresAddress?: boolean;
  submitLabel?: string;
  onSubmit: (values: CustomerFormValues, initialValues: CustomerFormValues) => unknown;
  /** Offered when the typed number already belongs to a customer. */
  onSelectExisting?: (customer: Customer) => void;
  onClose: () => void;
  onHidden?: () => void;
}

export function CustomerFormSheet({
  isVisible,
  initialValues,
  customerId,
  requiresAddress = false,
  submitLabel,
  onSubmit,
  onSelectExisting,
  onClose,
  onHidden,
}: CustomerFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const isNew = customerId === undefined;
  const [isExpanded, setIsExpanded] = useState(!isNew);
  const { form, saveError, isSaving, handleSubmit, handleClose } = useSheetForm({
    isVisible,
    initialValues,
    schema: buildCustomerSchema(t, { requiresAddress }),
    onSubmit,
    onClose,
  });
  const { isDraftRestored } = useFormDraft(form, 'customer', isVisible && isNew);
  const hasInitialPhone = parsePhoneNumber(initialValues.phone) !== null;
  const phoneText = useWatch({ control: form.control, name: 'phone' });

  function handleSelectExisting(customer: Customer) {
    onClose();
    onSelectExisting?.(customer);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(isNew ? 'customers.newCustomer' : 'customers.edit')}
      onClose={handleClose}
      onHidden={onHidden}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button label={submitLabel ?? t('customers.save')} isLoading={isSaving} onPress={handleSubmit} />
        </>
      }
    >
      {isDraftRestored && <Notice message={t('common.draftRestored')} />}
      <FormProvider {...form}>
        <FormPhoneField
          form={form}
          name="phone"
          nextName="name"
          autoFocus={isNew && !hasInitialPhone}
          label={t('customers.phone')}
        />
        <KnownPhoneNotice
          phoneText={phoneText}
          customerId={customerId}
          onSelect={onSelectExisting && handleSelectExisting}
        />
        <FormTextField
          form={form}
          name="name"
          nextName={isNew ? 'text' : 'secondPhone'}
          autoFocus={isNew && hasInitialPhone}
          label={t('customers.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        {isNew && <AddressFields />}
        {isExpanded || isDraftRestored ? (
          <>
            {isNew && <AddressDetailFields />}
            <FormPhoneField
              form={form}
              name="secondPhone"
              label={t('customers.secondPhone')}
              placeholder={t('common.optional')}
            />
            <FormTextField form={form} name="notes" label={t('customers.notes')} multiline />
          </>
        ) : (
          <Button
            label={t('customers.moreDetails')}
            variant="text"
            size="small"
            icon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </FormProvider>
    </BottomSheet>
  );
}
