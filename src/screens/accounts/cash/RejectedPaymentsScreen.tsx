import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  EmptyState,
  ErrorState,
  type IconName,
  Screen,
  SkeletonList,
  Text,
  useConfirm,
  useToast,
} from '../../../components';
import { ReadOnlyNotice } from '../../../containers/ReadOnlyNotice';
import { useRequiresConnection } from '../../../containers/useRequiresConnection';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import type { RejectedPayment } from '../../../domain/accounts';
import type { Order, Schemas } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import { formatOrderTitle } from '../../../i18n/orderText';
import { createId } from '../../../platform/random';
import {
  useListRejectedPaymentsQuery,
  useResolveRejectedPaymentMutation,
} from '../../../store/accounts/accountEndpoints';
import { useCanWrite } from '../../../store/session/sessionHooks';
import { useLiveQuery } from '../useLiveQuery';
import { OrderPickerSheet } from './OrderPickerSheet';
import { RejectedPaymentCard } from './RejectedPaymentCard';

type Resolution = Schemas['Resolution'];

const RESOLUTION_ICONS: Record<Resolution, IconName> = {
  applied: 'receipt-outline',
  returnedByCollector: 'person-outline',
  returnedByOffice: 'business-outline',
  voided: 'close-circle-outline',
};

/** Only cash is carried by whoever took it. */
function listResolutions({ method }: RejectedPayment): Resolution[] {
  const resolutions = Object.keys(RESOLUTION_ICONS) as Resolution[];
  return resolutions.filter((resolution) => method === 'cash' || resolution !== 'returnedByCollector');
}

export function RejectedPaymentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { showError, showSuccess } = useToast();
  const { requireConnection } = useRequiresConnection();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const canResolve = useCanWrite('manageAccounts');
  const choice = useSheetTarget<RejectedPayment>();
  const orderPicker = useSheetTarget<RejectedPayment>();
  const [resolvePayment] = useResolveRejectedPaymentMutation();
  const { data, error, refetch } = useLiveQuery(useListRejectedPaymentsQuery(undefined));
  const payment = choice.target;

  async function confirmResolution({ id, amount }: RejectedPayment, resolution: Resolution, order?: Order) {
    const isConfirmed = await confirm({
      title: order ? formatOrderTitle(t, order) : t(`rejectedPayments.resolutions.${resolution}`),
      message: t(`rejectedPayments.${order ? 'confirmApplyMessage' : 'confirmMessage'}`, {
        amount: formatMoney(amount),
      }),
      confirmLabel: t('rejectedPayments.confirm'),
    });
    if (!isConfirmed) return;
    orderPicker.close();
    await resolvePayment({ id: createId(), paymentId: id, resolution, orderId: order?.id })
      .unwrap()
      .then(() => showSuccess(t('common.saved')), showError);
  }

  function renderPayments() {
    if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />;
    if (data.items.length === 0) {
      const texts = { title: t('rejectedPayments.emptyTitle'), message: t('rejectedPayments.emptyMessage') };
      return <EmptyState icon="checkmark-done-outline" tone="success" {...texts} />;
    }
    return (
      <>
        <Text variant="small" color="secondary">
          {t('rejectedPayments.explanation')}
        </Text>
        {data.items.map((item) => (
          <RejectedPaymentCard
            key={item.id}
            payment={item}
            onResolve={canResolve ? requireConnection(() => choice.open(item)) : undefined}
          />
        ))}
      </>
    );
  }

  return (
    <Screen title={t('rejectedPayments.title')} onBack={navigation.goBack} onRefresh={refetch}>
      <ReadOnlyNotice />
      {renderPayments()}
      {payment && (
        <>
          <ActionSheet
            isVisible={choice.isVisible}
            title={formatMoney(payment.amount)}
            subtitle={payment.customerName ?? undefined}
            actions={listResolutions(payment).map((resolution) => ({
              label: t(`rejectedPayments.resolutions.${resolution}`),
              description: t(`rejectedPayments.resolutionHints.${resolution}`),
              icon: RESOLUTION_ICONS[resolution],
              isDestructive: resolution === 'voided',
              onPress: () =>
                resolution === 'applied' ? orderPicker.open(payment) : confirmResolution(payment, resolution),
            }))}
            onClose={choice.close}
          />
          <OrderPickerSheet
            isVisible={orderPicker.isVisible}
            payment={payment}
            onSelect={({ order }) => confirmResolution(payment, 'applied', order)}
            onClose={orderPicker.close}
          />
        </>
      )}
    </Screen>
  );
}
