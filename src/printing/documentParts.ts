import type { TFunction } from 'i18next';

import { buildTrackingUrl } from '../domain/labels';
import type { Money } from '../domain/money';
import { formatPhoneNumber } from '../domain/phone';
import type { Address, Business, Customer, Discount, Order, OrderItem, Payment } from '../domain/records';
import type { TemplateField, TemplateSettings } from '../domain/templates';
import { formatMoney } from '../i18n/format';
import { i18n } from '../i18n/i18n';
import { createFormatter, type Formatter } from '../i18n/useFormat';
import type { Block, EncodedBitmap, PrintDocument, TextBlock } from './document';

export type PrintedItem = Omit<OrderItem, 'orderId' | 'index' | 'priceItemId' | 'rack'>;

type PrintedOrderField =
  | 'number'
  | 'stage'
  | 'pickupDate'
  | 'deliveryDate'
  | 'trackingToken'
  | 'isOpeningBalance'
  | 'total'
  | 'paid'
  | 'balance';

/** The parts of an order that a document can show. */
export interface PrintedOrder {
  order: Pick<Order, PrintedOrderField> & {
    items: PrintedItem[];
    discounts: Pick<Discount, 'amount'>[];
    payments: Pick<Payment, 'amount' | 'method' | 'at'>[];
  };
  customer: Pick<Customer, 'name' | 'phone'> | null;
  address: Pick<Address, 'text' | 'neighbourhood'> | null;
}

/** What a business's documents of one type have in common. */
export interface DocumentStyle {
  business: Business;
  template: TemplateSettings;
  logo: EncodedBitmap | null;
}

/** A style with the text helpers for the business's language, in which customers read. */
export interface DocumentContext extends DocumentStyle {
  t: TFunction;
  format: Formatter;
  hasField(field: TemplateField): boolean;
  formatAmount(amount: Money): string;
}

export function createDocumentContext(style: DocumentStyle): DocumentContext {
  const { language, timeZone } = style.business;
  return {
    ...style,
    t: i18n.getFixedT(language),
    format: createFormatter(language, timeZone),
    hasField: (field) => style.template.fields.includes(field),
    // No printer code page has the lira sign.
    formatAmount: (amount) => `${formatMoney(amount, language).replace('₺', '')} TL`,
  };
}

/** False entries are skipped, so a block can be written as `condition && block`. */
export function collectBlocks(...blocks: (Block | false)[]): Block[] {
  return blocks.filter((block) => block !== false);
}

/** Returns false, for `collectBlocks`, when there is no `text`. */
export function buildText(
  text: string | false | null | undefined,
  options: Omit<TextBlock, 'type' | 'text'> = {},
): TextBlock | false {
  return text ? { type: 'text', text, ...options } : false;
}

export function buildDocument({ template, logo }: DocumentStyle, pages: Block[][]): PrintDocument {
  return { paperMm: template.paperMm, logo, pages };
}

export function buildBusinessHeader({ business, hasField }: DocumentContext): Block[] {
  const options = { isCentered: true, maxLineCount: 3 };
  return collectBlocks(
    hasField('logo') && { type: 'logo' },
    buildText(hasField('businessName') && business.name, { ...options, isBold: true }),
    buildText(hasField('businessPhone') && business.phone && formatPhoneNumber(business.phone), options),
    buildText(hasField('businessAddress') && business.addressText, options),
  );
}

export function buildCustomerLines(
  { hasField }: DocumentContext,
  { customer, address }: PrintedOrder,
): Block[] {
  const addressText = [address?.text, address?.neighbourhood].filter(Boolean).join(', ');
  return collectBlocks(
    buildText(hasField('customerName') && customer?.name, { isBold: true, maxLineCount: 2 }),
    buildText(hasField('customerPhone') && customer?.phone && formatPhoneNumber(customer.phone)),
    buildText(hasField('customerAddress') && addressText, { maxLineCount: 3 }),
  );
}

export function buildFooter({ template }: DocumentContext): TextBlock | false {
  return buildText(template.footerText, { isCentered: true, maxLineCount: 6 });
}

/** Returns "200 × 300 cm" or "3 pieces", and null for an item that is not measured. */
export function describeItemSize({ t }: DocumentContext, item: PrintedItem): string | null {
  if (item.pricing === 'perPiece') return t('documents.pieces', { count: item.pieces ?? 1 });
  return item.widthCm && item.lengthCm ? `${item.widthCm} × ${item.lengthCm} cm` : null;
}

export function getTrackingUrl(business: Business, order: Pick<Order, 'trackingToken'>): string {
  return buildTrackingUrl(business.trackingUrlPrefix, order.trackingToken);
}
