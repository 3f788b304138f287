import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { ActionSheet, BottomSheet, IconButton, type SheetAction, Text, useToast } from '../../components';
import { getItemTitle } from '../../domain/labels';
import { isItemCollected } from '../../domain/pricing';
import { buildLabelsRequest } from '../../domain/printRequests';
import type { Order } from '../../domain/records';
import { getTrackingUrl } from '../../printing/documentParts';
import { useAppDispatch } from '../../store/hooks';
import { sendReceipts } from '../../store/printing/sendReceipts';
import { useBusiness } from '../../store/session/sessionHooks';
import { usePrint } from './usePrint';

const QR_CODE_SIZE = 240;

/** The header button that holds an order's print and share actions. */
export function OrderPrintButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const printDocument = usePrint();
  const trackingUrl = getTrackingUrl(useBusiness(), order);
  const [openSheet, setOpenSheet] = useState<'actions' | 'items' | 'qrCode' | null>(null);
  const items = order.items.filter(isItemCollected);
  const isTrackable = !order.isOpeningBalance;
  const handleClose = () => setOpenSheet(null);

  const actions: (SheetAction | false)[] = [
    isTrackable &&
      items.length > 0 && {
        label: t('printing.printAllLabels'),
        icon: 'pricetags-outline',
        onPress: () => printDocument(buildLabelsRequest(order)),
      },
    items.length > 1 && {
      label: t('printing.printOneLabel'),
      icon: 'pricetag-outline',
      onPress: () => setOpenSheet('items'),
    },
    {
      label: t('printing.printReceipt'),
      icon: 'receipt-outline',
      onPress: () => printDocument({ kind: 'receipt', orderId: order.id }),
    },
    {
      label: t('printing.sendReceipt'),
      icon: 'logo-whatsapp',
      onPress: () => dispatch(sendReceipts([order.id])).catch(toast.showError),
    },
    isTrackable && {
      label: t('printing.showQrCode'),
      icon: 'qr-code-outline',
      onPress: () => setOpenSheet('qrCode'),
    },
  ];
  const itemActions = items.map((item): SheetAction => ({
    label: getItemTitle(item),
    icon: 'pricetag-outline',
    onPress: () => printDocument({ kind: 'labels', orderId: order.id, itemIds: [item.id] }),
  }));

  return (
    <>
      <IconButton
        icon="print-outline"
        label={t('printing.printAndShare')}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isVisible={openSheet === 'actions'}
        title={t('printing.printAndShare')}
        actions={actions}
        onClose={handleClose}
      />
      <ActionSheet
        isVisible={openSheet === 'items'}
        title={t('printing.printOneLabel')}
        actions={itemActions}
        onClose={handleClose}
      />
      <BottomSheet isVisible={openSheet === 'qrCode'} title={t('printing.qrCodeTitle')} onClose={handleClose}>
        <View accessible role="img" aria-label={trackingUrl} className="items-center py-5">
          <QRCode value={trackingUrl} size={QR_CODE_SIZE} />
        </View>
        <Text variant="small" color="secondary" className="text-center">
          {t('printing.qrCodeHint')}
        </Text>
      </BottomSheet>
    </>
  );
}
