import { openWhatsAppDraft } from '../../platform/whatsApp';
import { loadDocumentStyle, requireOrder } from '../../printing/orderDocuments';
import { buildReceiptMessage } from '../../printing/receiptDocument';
import { requireSession } from '../services';
import type { AppThunk } from '../storeTypes';

/** Opens one WhatsApp draft with the receipts of `orderIds`, which belong to one customer. */
export function sendReceipts(orderIds: string[]): AppThunk<Promise<void>> {
  return async (_dispatch, getState, services) => {
    const { business } = getState().session;
    if (!business) return;
    const draft = await requireSession(services).database.read(async (connection) => {
      const style = await loadDocumentStyle(connection, business, 'receipt');
      const entries = await Promise.all(orderIds.map((orderId) => requireOrder(connection, orderId)));
      const text = entries.map((entry) => buildReceiptMessage(style, entry)).join('\n\n');
      return { phone: entries[0]?.customer?.phone ?? '', text };
    });
    await openWhatsAppDraft(draft);
  };
}
