import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import {
  ActionFooter,
  Button,
  ErrorNotice,
  FormTextField,
  Notice,
  Screen,
  Text,
  useIsWide,
} from '../../../components';
import { ReadOnlyNotice } from '../../../containers/ReadOnlyNotice';
import { clampMoneyToZero, type Money, subtractMoney, sumMoney } from '../../../domain/money';
import { calculateLineTotal, needsMeasuring } from '../../../domain/pricing';
import type { Order } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import { formatOrderNumber } from '../../../i18n/orderText';
import { useIsReadOnly } from '../../../store/session/sessionHooks';
import { CustomerField } from './CustomerField';
import { ItemsField } from './ItemsField';
import { ModuleField } from './ModuleField';
import type { OrderFormValues } from './orderForm';
import { PickupDateField } from './PickupDateField';
import { ScheduleFields } from './ScheduleFields';
import { type OrderFormOptions, useOrderForm } from './useOrderForm';
import { useSaveShortcut } from './useSaveShortcut';

interface OrderFormViewProps extends OrderFormOptions {
  /** The order being edited. */
  order?: Order;
}

function LiveTotal({ items, discounts }: { items: OrderFormValues['items']; discounts: Money[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const total = clampMoneyToZero(subtractMoney(sumMoney(items.map(calculateLineTotal)), sumMoney(discounts)));
  const label = t(
    items.length === 0 || items.some(needsMeasuring) ? 'orderForm.totalSoFar' : 'orderDetail.total',
  );
  const totalText = formatMoney(total);
  return (
    <View accessible role="group" aria-label={`${label} ${totalText}`}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant={totalText.length > 10 ? 'heading' : 'figure'} numberOfLines={1} adjustsFontSizeToFit>
        {totalText}
      </Text>
    </View>
  );
}

export function OrderFormView({ order, ...options }: OrderFormViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, values, initialValues, isDraftRestored, saveError, handleStartOver, handleSave } =
    useOrderForm(options);
  const isReadOnly = useIsReadOnly();
  useSaveShortcut(handleSave, !isReadOnly);
  const hasKeyboard = useIsWide() && Platform.OS === 'web';
  const isUpholstery = values.module === 'upholstery';
  const savedItemIds = order ? initialValues.items.map(({ id }) => id) : [];

  return (
    <Screen
      title={t(order ? 'orderDetail.edit' : 'orders.newOrder')}
      subtitle={order && formatOrderNumber(t, order)}
      onBack={navigation.goBack}
      actions={
        hasKeyboard && (
          <Text variant="caption" color="muted">
            {t('orderForm.saveShortcut')}
          </Text>
        )
      }
      footer={
        <>
          <ErrorNotice error={saveError} />
          <ActionFooter>
            <LiveTotal items={values.items} discounts={order?.discounts.map(({ amount }) => amount) ?? []} />
            <Button label={t('orderForm.save')} isDisabled={isReadOnly} onPress={handleSave} />
          </ActionFooter>
        </>
      }
    >
      <ReadOnlyNotice />
      {isDraftRestored && (
        <Notice
          message={t('common.draftRestored')}
          action={{ label: t('orderForm.startOver'), onPress: handleStartOver }}
        />
      )}
      <CustomerField form={form} values={values} canChangeCustomer={!order} />
      {!values.items.some(({ id }) => savedItemIds.includes(id)) && (
        <ModuleField form={form} values={values} />
      )}
      <PickupDateField form={form} values={values} />
      {isUpholstery && <ScheduleFields form={form} values={values} />}
      <ItemsField form={form} values={values} savedItemIds={savedItemIds} />
      {!isUpholstery && <ScheduleFields form={form} values={values} />}
      <FormTextField
        form={form}
        name="notes"
        label={t('orderForm.notes')}
        placeholder={t('common.optional')}
        multiline
      />
    </Screen>
  );
}
