import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components';
import { NoteCard } from '../../../components/NoteCard';
import { PendingScreen } from '../../../components/PendingScreen';
import { OrderMediaCard } from '../../../containers/media/OrderMediaCard';
import { useOrderEntry } from '../../../containers/orders/useOrderEntry';
import { OrderPaymentNotices } from '../../../containers/payment/OrderPaymentNotices';
import { PaymentSheet } from '../../../containers/payment/PaymentSheet';
import { OrderPrintButton } from '../../../containers/printing/OrderPrintButton';
import { ReadOnlyNotice } from '../../../containers/ReadOnlyNotice';
import { OrderSmsSection } from '../../../containers/sms/OrderSmsSection';
import { SyncStateNotice } from '../../../containers/SyncStateNotice';
import { formatOrderTitle } from '../../../i18n/orderText';
import type { OrderEntry } from '../../../storage/orderQueries';
import { useAppDispatch } from '../../../store/hooks';
import { syncChanges } from '../../../store/sync/syncThunks';
import { CustomerSection } from './CustomerSection';
import { DetailsSection } from './DetailsSection';
import { HistorySection } from './HistorySection';
import { ItemsSection } from './ItemsSection';
import { OrderHeaderActions } from './OrderHeaderActions';
import { PaymentsSection } from './PaymentsSection';
import { StageSection } from './StageSection';
import { useOrderFooter } from './useOrderFooter';

interface OrderDetailPaneProps {
  orderId: string;
  onBack?: () => void;
}

function OrderDetail({ entry, onBack }: { entry: OrderEntry; onBack?: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { order, customer } = entry;
  const [isPaying, setIsPaying] = useState(false);
  const footer = useOrderFooter(entry, () => setIsPaying(true));

  return (
    <Screen
      title={formatOrderTitle(t, order)}
      onBack={onBack}
      actions={
        <>
          <OrderPrintButton order={order} />
          <OrderHeaderActions entry={entry} />
        </>
      }
      footer={footer}
      onRefresh={() => dispatch(syncChanges())}
    >
      <ReadOnlyNotice />
      <SyncStateNotice syncState={order.syncState} />
      <OrderPaymentNotices order={order} />
      {!order.isOpeningBalance && <StageSection order={order} />}
      <CustomerSection entry={entry} />
      <NoteCard label={t('orderForm.notes')} text={order.notes} />
      <NoteCard label={t('customers.notes')} text={customer?.notes ?? ''} />
      <ItemsSection order={order} />
      {!order.isOpeningBalance && <DetailsSection order={order} />}
      <OrderMediaCard order={order} />
      <PaymentsSection order={order} />
      <OrderSmsSection order={order} />
      <HistorySection order={order} />
      <PaymentSheet isVisible={isPaying} orderId={order.id} onClose={() => setIsPaying(false)} />
    </Screen>
  );
}

/** The order as a screen of its own, or beside the list. */
export function OrderDetailPane({ orderId, onBack }: OrderDetailPaneProps): ReactNode {
  const { t } = useTranslation();
  const { entry, error, retry } = useOrderEntry(orderId);
  if (!entry)
    return <PendingScreen title={t('orderDetail.title')} onBack={onBack} error={error} onRetry={retry} />;
  return <OrderDetail entry={entry} onBack={onBack} />;
}
