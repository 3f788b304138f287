import { type TemplateType } from '../domain/templates';
import type { PrintDocument } from './document';
import {
  createDocumentContext,
  type DocumentStyle,
  type PrintedItem,
  type PrintedOrder,
} from './documentParts';
import { buildLabels } from './labelDocument';
import { buildReceipt } from './receiptDocument';

/** Fills every field with a description of its content, so that each switch has a visible effect. */
export function buildTemplatePreview(type: TemplateType, style: DocumentStyle): PrintDocument {
  const { t, format } = createDocumentContext(style);
  const today = format.getToday();
  const item: PrintedItem = {
    id: '000000',
    labelCode: '1000-1',
    kind: t('documents.placeholders.itemKind'),
    note: t('documents.placeholders.itemNote'),
    status: 'received',
    pricing: 'perM2',
    widthCm: 200,
    lengthCm: 300,
    pieces: null,
    unitPrice: '100.00',
    lineTotal: '600.00',
  };
  const printedOrder: PrintedOrder = {
    order: {
      number: 1000,
      stage: 'washing',
      pickupDate: today,
      deliveryDate: null,
      trackingToken: '0'.repeat(22),
      isOpeningBalance: false,
      items: [item],
      discounts: [],
      payments: [{ amount: '200.00', method: 'cash', at: today }],
      total: '600.00',
      paid: '200.00',
      balance: '400.00',
    },
    customer: { name: t('documents.placeholders.customerName'), phone: '+905000000000' },
    address: { text: t('documents.placeholders.customerAddress'), neighbourhood: '' },
  };
  return type === 'label' ? buildLabels(style, printedOrder, [item]) : buildReceipt(style, printedOrder);
}
