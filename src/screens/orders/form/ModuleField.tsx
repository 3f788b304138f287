import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl, useConfirm } from '../../../components';
import type { OrderModule } from '../../../domain/records';
import { type OrderFieldProps, setOrderValues } from './orderForm';

export function ModuleField({ form, values }: OrderFieldProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function handleChange(module: OrderModule) {
    if (module === values.module) return;
    const isConfirmed =
      values.items.length === 0 ||
      (await confirm({
        title: t('orderForm.changeModuleTitle', { module: t(`modules.${module}`) }),
        message: t('orderForm.changeModuleMessage'),
        confirmLabel: t('orderForm.changeModuleConfirm'),
      }));
    if (isConfirmed) setOrderValues(form, { module, items: [] });
  }

  return (
    <SegmentedControl
      options={[
        { value: 'carpet', label: t('modules.carpet') },
        { value: 'upholstery', label: t('modules.upholstery') },
      ]}
      value={values.module}
      onChange={handleChange}
    />
  );
}
