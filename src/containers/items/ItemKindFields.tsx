import type { ReactNode } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipRow, FieldFrame, FilterChip, FormSegmentedControl, FormTextField } from '../../components';
import type { OrderModule, PriceItem } from '../../domain/records';
import { useFormat } from '../../i18n';
import { usePermission } from '../../store/session/sessionHooks';
import type { ItemFormValues } from './itemForm';
import { usePriceList } from './usePriceList';

interface ItemKindFieldsProps {
  form: UseFormReturn<ItemFormValues>;
  module: OrderModule;
}

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** An entry of the price list or, for a role that may set prices, an item that is not on it. */
export function ItemKindFields({ form, module }: ItemKindFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormat();
  const priceList = usePriceList(module);
  const canSetPrice = usePermission('setPrice');
  const priceItemId = useWatch({ control: form.control, name: 'priceItemId' });
  const { errors } = useFormState({ control: form.control });
  const isCustom = canSetPrice && !priceList.some(({ id }) => id === priceItemId);

  function handleSelect(priceItem: PriceItem) {
    // Selecting the same entry again must not replace an agreed price with the list's.
    if (priceItem.id === priceItemId) return;
    form.setValue('priceItemId', priceItem.id, EDIT_OPTIONS);
    form.setValue('kind', priceItem.kind, EDIT_OPTIONS);
    form.setValue('pricing', priceItem.pricing, EDIT_OPTIONS);
    form.setValue('unitPrice', formatAmountInput(priceItem.unitPrice), EDIT_OPTIONS);
  }

  return (
    <>
      <FieldFrame
        label={t('orderItems.kind')}
        error={errors.kind && !isCustom ? t('orderItems.kindRequired') : undefined}
      >
        <ChipRow wraps>
          {priceList.map((priceItem) => (
            <FilterChip
              key={priceItem.id}
              label={priceItem.kind}
              isSelected={priceItem.id === priceItemId}
              onPress={() => handleSelect(priceItem)}
            />
          ))}
          {canSetPrice && (
            <FilterChip
              label={t('common.other')}
              isSelected={isCustom}
              onPress={() => form.setValue('priceItemId', null, EDIT_OPTIONS)}
            />
          )}
        </ChipRow>
      </FieldFrame>
      {isCustom && (
        <>
          <FormTextField form={form} name="kind" label={t('orderItems.kindName')} />
          <FormSegmentedControl
            form={form}
            name="pricing"
            label={t('orderItems.pricing')}
            hidesLabel
            options={[
              { value: 'perM2', label: t('pricing.perM2') },
              { value: 'perPiece', label: t('pricing.perPiece') },
            ]}
          />
        </>
      )}
    </>
  );
}
