import type { Business, Order } from '../../src/domain/records';
import { DEFAULT_TEMPLATES, OPTIONAL_FIELDS, type TemplateSettings } from '../../src/domain/templates';
import type { PrintDocument } from '../../src/printing/document';
import { encodePage } from '../../src/printing/escPos';
import { renderHtml } from '../../src/printing/html';
import { buildLabels } from '../../src/printing/labelDocument';
import { buildReceipt, buildReceiptMessage } from '../../src/printing/receiptDocument';
import { buildTemplatePreview } from '../../src/printing/templatePreview';
import { buildTestPage } from '../../src/printing/testPageDocument';
import { decodeQrCode, parseEscPos } from '../support/printing/escPosParser';
import { buildLargestLabel } from '../support/printing/largestLabel';
import {
  buildAddress,
  buildBusiness,
  buildCustomer,
  buildItem,
  buildOrder,
  buildPayment,
} from '../support/records';

const RULE = '-'.repeat(32);
const TRACKING_URL = 'https://kirkit.test/public/track/Zk3hIi9aQwErTyUiOp1234';

function buildStyle(template: TemplateSettings, business: Partial<Business> = {}) {
  return { business: buildBusiness({ language: 'en', ...business }), template, logo: null };
}

function buildEntry(fields: Partial<Order> = {}, customer = buildCustomer()) {
  const order = buildOrder({ pickupDate: '2027-01-07', trackingToken: 'Zk3hIi9aQwErTyUiOp1234', ...fields });
  return { order, customer, address: buildAddress() };
}

function printPage(document: PrintDocument) {
  return parseEscPos(encodePage(document, document.pages[0], 'epsonCp857'), 384)[0];
}

function printReceipt(fields: Partial<Order>, business?: Partial<Business>) {
  return printPage(buildReceipt(buildStyle(DEFAULT_TEMPLATES.receipt, business), buildEntry(fields)));
}

describe('label', () => {
  test('has the code, the QR code, and the item with its note', () => {
    const item = buildItem({
      id: 'a1b2c3d4',
      kind: 'Wool',
      widthCm: 160,
      lengthCm: 230,
      note: 'Coffee stain',
    });
    const entry = buildEntry({ items: [buildItem(), item, buildItem()] });

    const page = printPage(buildLabels(buildStyle(DEFAULT_TEMPLATES.label), entry, [entry.order.items[1]]));

    expect(page.lines).toEqual([
      'Moda Halı Yıkama',
      '1042-2',
      RULE,
      'Ayşe Yılmaz',
      'Wool                160 x 230 cm',
      'Coffee stain',
      '2 of 3                07.01.2027',
    ]);
    expect(decodeQrCode(page)).toBe(`${TRACKING_URL}#a1b2c3`);
  });

  test("prints control bytes in a customer's name as no command", () => {
    const entry = buildEntry({}, buildCustomer({ name: 'Ayşe\x1dV\x00\x1bp\x00\x19 Yılmaz' }));

    const page = printPage(buildLabels(buildStyle(DEFAULT_TEMPLATES.label), entry, entry.order.items));

    expect(page.lines).toContain('AyşeVp Yılmaz');
  });

  test('is at most 12 KB on 58 mm paper, whatever it holds', () => {
    const document = buildLargestLabel(58);

    expect(encodePage(document, document.pages[0], 'epsonCp857').length).toBeLessThanOrEqual(12_000);
  });
});

describe('receipt', () => {
  test('has the items, discount, payments, balance, QR code and fiscal notice', () => {
    const page = printReceipt({
      deliveryDate: '2027-01-12',
      items: [buildItem(), buildItem({ kind: 'Quilt', pricing: 'perPiece', pieces: 2, unitPrice: '450.00' })],
      discounts: [{ amount: '37.50' }],
      payments: [buildPayment({ amount: '500.00', at: '2027-01-09T22:30:00Z' })],
    });

    expect(page.lines).toEqual([
      'Moda Halı Yıkama',
      RULE,
      'Order #1042',
      'Pickup                07.01.2027',
      'Delivery              12.01.2027',
      'Ayşe Yılmaz',
      RULE,
      '1042-1 Machine-made',
      '200 x 300 cm',
      '6 m² x 50.00 TL        300.00 TL',
      '1042-2 Quilt',
      '2 pieces x 450.00 TL   900.00 TL',
      RULE,
      'Subtotal             1,200.00 TL',
      'Discount               -37.50 TL',
      'Total                1,162.50 TL',
      '10.01.2027 Cash        500.00 TL',
      'Paid                   500.00 TL',
      'Balance                662.50 TL',
      RULE,
      'Follow your order online',
      'This is not a fiscal document.',
    ]);
    expect(decodeQrCode(page)).toBe(TRACKING_URL);
  });

  test("is in the business's language", () => {
    const { lines } = printReceipt({ items: [buildItem({ unitPrice: '250.00' })] }, { language: 'tr' });

    expect(lines).toEqual(
      expect.arrayContaining(['Kalan                1.500,00 TL', 'Mali değeri yoktur.']),
    );
  });

  test('says that the total is not final while an item is unmeasured', () => {
    const { lines } = printReceipt({ items: [buildItem({ widthCm: null, lengthCm: null })] });

    expect(lines).toEqual(
      expect.arrayContaining(['50.00 TL / m²       Not measured', 'The total will change once every']),
    );
  });

  test('of a cancelled order shows the refund instead of a balance', () => {
    const { lines } = printReceipt({ stage: 'cancelled', payments: [buildPayment()] });

    expect(lines).toEqual(expect.arrayContaining(['Cancelled', 'Refund due             100.00 TL']));
    expect(lines.join()).not.toContain('Balance');
  });

  test('of an order without a number says so', () => {
    expect(printReceipt({ number: null }).lines).toContain('Number pending');
  });

  test('as a message has the tracking link even when the template hides the QR code', () => {
    const message = buildReceiptMessage(
      buildStyle({ paperMm: 58, fields: ['businessName'], footerText: '' }),
      buildEntry(),
    );

    expect(message.split('\n')).toEqual([
      'Moda Halı Yıkama',
      '',
      'Order #1042',
      '',
      '1042-1 Machine-made',
      '6 m² × 50.00 TL: 300.00 TL',
      '',
      'Total: 300.00 TL',
      'Paid: 0.00 TL',
      'Balance: 300.00 TL',
      '',
      'Follow your order online',
      TRACKING_URL,
      'This is not a fiscal document.',
    ]);
  });
});

test.each(Object.entries(OPTIONAL_FIELDS).flatMap(([type, fields]) => fields.map((field) => [type, field])))(
  'the %s preview changes with field %s',
  (type, field) => {
    const renderPreview = (fields) => {
      const style = buildStyle(
        { paperMm: 58, fields, footerText: '' },
        { phone: '+902160000000', addressText: 'Moda' },
      );
      return renderHtml(
        buildTemplatePreview(type, { ...style, logo: { width: 8, height: 1, data: '/w==' } }),
        '',
      ).html;
    };

    expect(renderPreview([field])).not.toBe(renderPreview([]));
  },
);

test('the test page prints the Turkish letters in ASCII and in each code page', () => {
  const { lines } = printPage(buildTestPage(buildStyle(DEFAULT_TEMPLATES.receipt)));

  expect(lines.slice(2, 9)).toEqual([
    '1: cgiosu CGIOSU',
    ...[2, 3, 4, 5, 6, 7].map((lineNumber) => `${lineNumber}: çğıöşü ÇĞİÖŞÜ`),
  ]);
});
