import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useToast } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { receiptOfferChanged } from '../../store/printing/printingSlice';
import { sendReceipts } from '../../store/printing/sendReceipts';
import { StatusStrip } from './StatusStrip';

// The offer does not name the customer, so it must end before the next customer is served.
const OFFER_DURATION_MS = 45_000;

/** Offers to send the receipt on WhatsApp after a payment, whichever screen recorded it. */
export function ReceiptOfferStrip(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const paidOrderIds = useAppSelector((state) => state.printing.paidOrderIds);

  useEffect(() => {
    if (paidOrderIds.length === 0) return undefined;
    const timer = setTimeout(() => dispatch(receiptOfferChanged([])), OFFER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, paidOrderIds]);

  function handleDismiss() {
    dispatch(receiptOfferChanged([]));
  }

  function handleSend() {
    handleDismiss();
    dispatch(sendReceipts(paidOrderIds)).catch(toast.showError);
  }

  if (paidOrderIds.length === 0) return null;
  return (
    <StatusStrip icon="logo-whatsapp" tone="success" label={t('printing.sendReceipt')} onPress={handleSend}>
      <IconButton
        icon="close"
        variant="plain"
        color="success"
        label={t('printing.dismissOffer')}
        onPress={handleDismiss}
      />
    </StatusStrip>
  );
}
