import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { BottomSheet, Button, ErrorNotice, useConfirm, useToast } from '../../components';
import { hasFields } from '../../domain/changedFields';
import { createId } from '../../platform/random';
import { useGetCustomerQuery } from '../../store/customers/customerEndpoints';
import { usePermission } from '../../store/session/sessionHooks';
import { useSaveMutations } from '../../store/sync/syncHooks';
import { useSheetForm } from '../useSheetForm';
import { AddressDetailFields, AddressFields } from './AddressFields';
import {
  type AddressFormValues,
  buildAddressRules,
  getAddressChanges,
  getAddressFormValues,
  readAddressFields,
} from './addressForm';

interface AddressSheetProps {
  isVisible: boolean;
  customerId: string;
  /** Null adds an address. */
  addressId: string | null;
  onCreated?: (addressId: string) => void;
  onClose: () => void;
}

export function AddressSheet({
  isVisible,
  customerId,
  addressId,
  onCreated,
  onClose,
}: AddressSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError } = useToast();
  const saveMutations = useSaveMutations();
  // Field staff delete nothing.
  const canRemove = usePermission('removeItem');
  const addresses = useGetCustomerQuery(customerId).currentData?.addresses ?? [];
  const address = addresses.find(({ id }) => id === addressId) ?? null;

  async function saveAddress(values: AddressFormValues, initialValues: AddressFormValues) {
    if (addressId) {
      const changes = getAddressChanges(initialValues, values);
      if (!hasFields(changes)) return;
      await saveMutations([{ type: 'address.update', payload: { id: addressId, customerId, ...changes } }]);
      return;
    }
    const id = createId();
    await saveMutations([
      { type: 'address.create', payload: { id, customerId, ...readAddressFields(values) } },
    ]);
    onCreated?.(id);
  }

  async function handleRemove(id: string) {
    const isConfirmed = await confirm({
      title: t('addresses.removeTitle'),
      message: t('addresses.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    await saveMutations([{ type: 'address.update', payload: { id, customerId, archived: true } }]).catch(
      showError,
    );
  }

  const { form, saveError, isSaving, handleSubmit, handleClose } = useSheetForm({
    isVisible,
    initialValues: getAddressFormValues(address, addresses.length === 0 ? t('addresses.defaultLabel') : ''),
    schema: object(buildAddressRules(t)),
    onSubmit: saveAddress,
    onClose,
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(addressId ? 'addresses.edit' : 'addresses.add')}
      onClose={handleClose}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button label={t('addresses.save')} isLoading={isSaving} onPress={handleSubmit} />
        </>
      }
    >
      <FormProvider {...form}>
        <AddressFields />
        <AddressDetailFields />
      </FormProvider>
      {addressId && canRemove && (
        <Button
          label={t('addresses.remove')}
          variant="dangerText"
          size="small"
          icon="trash-outline"
          onPress={() => handleRemove(addressId)}
        />
      )}
    </BottomSheet>
  );
}
