import { buildLabelUrl, getDisplayCode } from '../domain/labels';
import { isItemCollected } from '../domain/pricing';
import type { Block, PrintDocument } from './document';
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

/** Returns one page for each of `items`, which belong to `printedOrder`. */
export function buildLabels(
  style: DocumentStyle,
  printedOrder: PrintedOrder,
  items: PrintedItem[],
): PrintDocument {
  const context = createDocumentContext(style);
  return buildDocument(
    style,
    items.map((item) => buildLabel(context, printedOrder, item)),
  );
}

function buildLabel(context: DocumentContext, printedOrder: PrintedOrder, item: PrintedItem): Block[] {
  const { t, format, business, hasField } = context;
  const { order } = printedOrder;
  const collectedItems = order.items.filter(isItemCollected);
  const position = collectedItems.findIndex(({ id }) => id === item.id) + 1;
  return collectBlocks(
    ...buildBusinessHeader(context),
    buildText(getDisplayCode(item), { isCentered: true, isBold: true, maxScale: 4 }),
    { type: 'rule' },
    { type: 'qrCode', content: buildLabelUrl(getTrackingUrl(business, order), item.id) },
    ...buildCustomerLines(context, printedOrder),
    { type: 'row', label: item.kind, value: (hasField('itemSize') && describeItemSize(context, item)) || '' },
    buildText(hasField('itemNote') && item.note, { isBold: true, maxLineCount: 4 }),
    {
      type: 'row',
      label: position > 0 ? t('documents.itemPosition', { position, itemCount: collectedItems.length }) : '',
      value: hasField('dates') ? format.formatDate(order.pickupDate, 'numeric') : '',
    },
    buildFooter(context),
  );
}
