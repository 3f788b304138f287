import { AppError } from '../domain/errors';
import type { OrderPrintRequest } from '../domain/printRequests';
import type { Business, OrderItem } from '../domain/records';
import type { TemplateType } from '../domain/templates';
import { getOrder, type OrderEntry } from '../storage/orderQueries';
import type { SqlConnection } from '../storage/sql';
import { getPrintDesign } from '../storage/templateQueries';
import type { PrintDocument } from './document';
import type { DocumentStyle } from './documentParts';
import { buildLabels } from './labelDocument';
import { buildReceipt } from './receiptDocument';

export interface OrderDocument {
  document: PrintDocument;
  entry: OrderEntry;
  /** The item of each page. Empty for a receipt. */
  items: OrderItem[];
}

export async function loadDocumentStyle(
  connection: SqlConnection,
  business: Business,
  type: TemplateType,
): Promise<DocumentStyle> {
  const { templates, logo } = await getPrintDesign(connection);
  return { business, template: templates[type], logo };
}

export async function requireOrder(connection: SqlConnection, orderId: string): Promise<OrderEntry> {
  const entry = await getOrder(connection, orderId);
  if (!entry) throw new AppError('not_found', `order id=${orderId} is not on this device`);
  return entry;
}

/** Builds the document from the device's records. Items that were removed meanwhile get no label. */
export async function loadOrderDocument(
  connection: SqlConnection,
  business: Business,
  request: OrderPrintRequest,
): Promise<OrderDocument> {
  const entry = await requireOrder(connection, request.orderId);
  if (request.kind === 'receipt') {
    const style = await loadDocumentStyle(connection, business, 'receipt');
    return { document: buildReceipt(style, entry), entry, items: [] };
  }
  const style = await loadDocumentStyle(connection, business, 'label');
  const items = entry.order.items.filter(({ id }) => request.itemIds.includes(id));
  return { document: buildLabels(style, entry, items), entry, items };
}
