import type { ReactNode } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSegmentedControl, FormTextField, SelectField } from '../../components';
import type { OrderModule } from '../../domain/records';
import { useFormat } from '../../i18n';
import { usePermission } from '../../store/session/sessionHooks';
import type { ItemFormValues } from './itemForm';
import { usePriceList } from './usePriceList';

interface ItemKindFieldsProps {
  form: UseFormReturn<ItemFormValues>;
  module: OrderModule;
}

const CUSTOM_KIND = 'custom';
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** An entry of the price list or, for a role that may set prices, an item that is not on it. */
export function ItemKindFields({ form, module }: ItemKindFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmountInput, formatUnitPrice } = useFormat();
  const priceList = usePriceList(module);
  const canSetPrice = usePermission('setPrice');
  const [priceItemId, kind] = useWatch({ control: form.control, name: ['priceItemId', 'kind'] });
  const { errors } = useFormState({ control: form.control });
  const isCustom = canSetPrice && !priceList.some(({ id }) => id === priceItemId);

  const options = priceList.map((priceItem) => ({
    value: priceItem.id,
    label: priceItem.kind,
    description: formatUnitPrice(priceItem.unitPrice, priceItem.pricing),
  }));

  function handleSelect(selectedId: string) {
    // Selecting the same entry again must not replace an agreed price with the list's.
    if (selectedId === priceItemId) return;
    const priceItem = priceList.find(({ id }) => id === selectedId);
    form.setValue('priceItemId', priceItem?.id ?? null, EDIT_OPTIONS);
    if (!priceItem) return;
    form.setValue('kind', priceItem.kind, EDIT_OPTIONS);
    form.setValue('pricing', priceItem.pricing, EDIT_OPTIONS);
    form.setValue('unitPrice', formatAmountInput(priceItem.unitPrice), EDIT_OPTIONS);
  }

  return (
    <>
      <SelectField
        label={t('orderItems.kind')}
        options={canSetPrice ? [...options, { value: CUSTOM_KIND, label: t('common.other') }] : options}
        value={isCustom ? CUSTOM_KIND : priceItemId}
        placeholder={kind || t('common.choose')}
        error={errors.kind && !isCustom ? t('orderItems.kindRequired') : undefined}
        onChange={handleSelect}
      />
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
