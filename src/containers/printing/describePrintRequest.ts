import type { TFunction } from 'i18next';

import type { PrintRequest } from '../../domain/printRequests';

/** Returns "Receipt #1042", "3 labels #1042" or "Test page". */
export function describePrintRequest(
  t: TFunction,
  request: PrintRequest,
  orderNumber?: number | null,
): string {
  if (request.kind === 'testPage') return t('documents.testPage');
  const name =
    request.kind === 'receipt'
      ? t('printing.receipt')
      : t('printing.labelCount', { count: request.itemIds.length });
  return orderNumber ? `${name} #${orderNumber}` : name;
}
