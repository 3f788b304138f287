import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';
import { LocationField } from '../LocationField';
import type { AddressFormValues } from './addressForm';

/** The street and neighbourhood of the `FormProvider`'s address. */
export function AddressFields(): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext<AddressFormValues>();
  return (
    <>
      <FormTextField
        form={form}
        name="text"
        nextName="neighbourhood"
        label={t('addresses.text')}
        placeholder={t('addresses.textPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="neighbourhood"
        label={t('addresses.neighbourhood')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </>
  );
}

/** The fields of the `FormProvider`'s address that a quick booking leaves out. */
export function AddressDetailFields(): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext<AddressFormValues>();
  const neighbourhood = useWatch({ control: form.control, name: 'neighbourhood' });
  const { field: location } = useController({ control: form.control, name: 'location' });
  return (
    <>
      <FormTextField
        form={form}
        name="directions"
        label={t('addresses.directions')}
        placeholder={t('addresses.directionsPlaceholder')}
      />
      <FormTextField
        form={form}
        name="label"
        label={t('addresses.label')}
        placeholder={t('addresses.labelPlaceholder')}
      />
      <LocationField value={location.value} onChange={location.onChange} neighbourhood={neighbourhood} />
    </>
  );
}
