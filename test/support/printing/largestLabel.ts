import { OPTIONAL_FIELDS } from '../../../src/domain/templates';
import type { PaperMm, PrintDocument } from '../../../src/printing/document';
import { buildLabels } from '../../../src/printing/labelDocument';
import { buildAddress, buildBusiness, buildCustomer, buildItem, buildOrder } from '../records';

/** Every field at its maximum length, the largest logo, and the URL length that gives the largest QR image. */
export function buildLargestLabel(paperMm: PaperMm): PrintDocument {
  const name = `${'ğ'.repeat(16)} `.repeat(8).slice(0, 120);
  const note = name.repeat(17).slice(0, 2000);
  const order = buildOrder({ number: 200_000, items: [buildItem({ kind: name, note })] });
  const style = {
    business: buildBusiness({ name, phone: '+902160000000', trackingUrlPrefix: 'https://a.b/public/track/' }),
    template: { paperMm, fields: OPTIONAL_FIELDS.label, footerText: name },
    logo: { width: 256, height: 96, data: btoa('\xaa'.repeat(32 * 96)) },
  };
  const entry = { order, customer: buildCustomer({ name }), address: buildAddress({ text: note }) };
  return buildLabels(style, entry, order.items);
}
