import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingScreen } from '../../components/PendingScreen';
import { useOrderEntry } from '../../containers/orders/useOrderEntry';
import type { StackRoute } from '../../types/navigation';
import { buildEditMutations, getOrderFormValues } from './form/orderForm';
import { OrderFormView } from './form/OrderFormView';
import { useOrderDraft } from './form/useOrderDraft';

export function EditOrderScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute<StackRoute<'EditOrder'>>();
  const { entry, error, retry } = useOrderEntry(route.params.orderId);
  const draftStorage = useOrderDraft(route.params.orderId);

  if (!entry || draftStorage.restoredDraft === undefined) {
    return (
      <PendingScreen title={t('orderDetail.edit')} onBack={navigation.goBack} error={error} onRetry={retry} />
    );
  }
  return (
    <OrderFormView
      order={entry.order}
      defaultValues={getOrderFormValues(entry.order)}
      draftStorage={draftStorage}
      buildMutations={(values, initialValues) => buildEditMutations(initialValues, values)}
      onSaved={() => navigation.goBack()}
    />
  );
}
