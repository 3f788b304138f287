import { getDisplayCode } from '../domain/labels';
import { isNegativeMoney, isPositiveMoney, type Money, negateMoney, sumMoney } from '../domain/money';
import { getAmountDue, getRefundDue } from '../domain/orderSummary';
import { calculateAreaM2, isItemCollected, needsMeasuring } from '../domain/pricing';
import type { Block, PrintDocument, RowBlock } from './document';
import {
  buildBusinessHeader,
  buildCustomerLines,
  buildDocument,
  buildFooter,
  buildText,
  collectBlocks,
  createDocumentContext,
  describeItemSize,
  type DocumentContext,
  type DocumentStyle,
  getTrackingUrl,
  type PrintedItem,
  type PrintedOrder,
} from './documentParts';
import { renderPlainText } from './plainText';

type Order = PrintedOrder['order'];

const RULE: Block = { type: 'rule' };

export function buildReceipt(style: DocumentStyle, printedOrder: PrintedOrder): PrintDocument {
  const context = createDocumentContext(style);
  const { t, business, hasField } = context;
  const { order } = printedOrder;
  const hasQrCode = hasField('qrCode') && !order.isOpeningBalance;
  const page = collectBlocks(
    ...buildBusinessHeader(context),
    RULE,
    ...buildOrderHeader(context, order),
    ...buildCustomerLines(context, printedOrder),
    order.items.length > 0 && RULE,
    ...order.items.flatMap((item) => buildItemLines(context, item)),
    RULE,
    ...buildAmountLines(context, order),
    RULE,
    buildText(hasQrCode && t('documents.trackOrder'), { isCentered: true }),
    hasQrCode && { type: 'qrCode', content: getTrackingUrl(business, order) },
    buildFooter(context),
    buildText(t('documents.notFiscal'), { isCentered: true }),
  );
  return buildDocument(style, [page]);
}

/** The receipt as a message. It has the tracking link even when the template hides the QR code. */
export function buildReceiptMessage(style: DocumentStyle, printedOrder: PrintedOrder): string {
  const template = { ...style.template, fields: [...style.template.fields, 'qrCode' as const] };
  return renderPlainText(buildReceipt({ ...style, template }, printedOrder));
}

function buildOrderHeader({ t, format, hasField }: DocumentContext, order: Order): Block[] {
  const buildDateRow = (label: string, date: string | null): RowBlock | false =>
    hasField('dates') && date !== null && { type: 'row', label, value: format.formatDate(date, 'numeric') };
  const title =
    order.number === null ? t('documents.numberPending') : t('documents.order', { number: order.number });
  return collectBlocks(
    buildText(title, { isCentered: true, isBold: true, maxScale: 2 }),
    buildText(order.stage === 'cancelled' && t('stages.cancelled'), { isCentered: true, isBold: true }),
    buildDateRow(t('documents.pickupDate'), order.pickupDate),
    buildDateRow(t('documents.deliveryDate'), order.deliveryDate),
  );
}

function buildItemLines(context: DocumentContext, item: PrintedItem): Block[] {
  const { t, format, hasField, formatAmount } = context;
  const title = buildText(`${getDisplayCode(item)} ${item.kind}`, { isBold: true });
  if (!isItemCollected(item)) return collectBlocks(title, buildText(t('documents.notCollected')));

  const size = describeItemSize(context, item);
  const unitPrice = formatAmount(item.unitPrice);
  const isPerM2 = item.pricing === 'perM2';
  const quantity = isPerM2 ? `${format.formatNumber(calculateAreaM2(item), 4)} m²` : size;
  return collectBlocks(
    title,
    buildText(hasField('itemSize') && isPerM2 && size),
    buildText(hasField('itemNote') && item.note, { maxLineCount: 4 }),
    needsMeasuring(item)
      ? { type: 'row', label: t('unitPrices.perM2', { price: unitPrice }), value: t('documents.notMeasured') }
      : { type: 'row', label: `${quantity} × ${unitPrice}`, value: formatAmount(item.lineTotal) },
  );
}

function buildAmountLines({ t, format, hasField, formatAmount }: DocumentContext, order: Order): Block[] {
  const buildRow = (label: string, amount: Money, isBold = false): RowBlock => ({
    type: 'row',
    label,
    value: formatAmount(amount),
    isBold,
  });
  const discountTotal = sumMoney(order.discounts.map(({ amount }) => amount));
  const hasDiscount = isPositiveMoney(discountTotal);
  const refundDue = getRefundDue(order);
  const paymentRows = order.payments.map(({ amount, method, at }) => {
    const description = isNegativeMoney(amount) ? t('documents.refund') : t(`paymentMethods.${method}`);
    return buildRow(`${format.formatDate(at, 'numeric')} ${description}`, amount);
  });

  return collectBlocks(
    hasDiscount && buildRow(t('documents.subtotal'), sumMoney(order.items.map(({ lineTotal }) => lineTotal))),
    hasDiscount && buildRow(t('documents.discount'), negateMoney(discountTotal)),
    buildRow(t('documents.total'), order.total, true),
    ...(hasField('payments') ? paymentRows : []),
    buildRow(t('documents.paid'), order.paid),
    isPositiveMoney(refundDue)
      ? buildRow(t('documents.refundDue'), refundDue, true)
      : buildRow(t('documents.balance'), getAmountDue(order), true),
    buildText(
      order.stage !== 'cancelled' && order.items.some(needsMeasuring) && t('documents.totalNotFinal'),
    ),
  );
}
