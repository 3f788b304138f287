import Big from 'big.js';

import { AppError } from './errors';
import { MAX_PIECE_COUNT, MAX_SIZE_CM, MIN_PIECE_COUNT, MIN_SIZE_CM } from './limits';
import {
  clampMoneyToZero,
  isNegativeMoney,
  roundMoney,
  subtractMoney,
  sumMoney,
  ZERO_MONEY,
  type Money,
} from './money';
import type { ItemStatus, Order, Pricing } from './records';

const SQUARE_CM_PER_SQUARE_M = 10_000;

/** The fields that decide an item's price. An order item and a form's draft both have them. */
export interface PricedItem {
  pricing: Pricing;
  unitPrice: Money;
  widthCm?: number | null;
  lengthCm?: number | null;
  pieces?: number | null;
  status?: ItemStatus;
}

export function isItemCollected(item: Pick<PricedItem, 'status'>): boolean {
  return item.status !== 'notCollected';
}

export function needsMeasuring(item: PricedItem): boolean {
  return isItemCollected(item) && item.pricing === 'perM2' && !(item.widthCm && item.lengthCm);
}

/** Returns 0 for an item that is priced per piece, not measured or not collected. */
export function calculateAreaM2(item: PricedItem): number {
  if (!isItemCollected(item) || item.pricing !== 'perM2') return 0;
  return ((item.widthCm ?? 0) * (item.lengthCm ?? 0)) / SQUARE_CM_PER_SQUARE_M;
}

export function calculateLineTotal(item: PricedItem): Money {
  if (!isItemCollected(item)) return ZERO_MONEY;
  const quantity = item.pricing === 'perM2' ? calculateAreaM2(item) : (item.pieces ?? 0);
  return roundMoney(new Big(item.unitPrice).times(quantity));
}

export function calculateOrderAmounts(
  order: Pick<Order, 'items' | 'discounts' | 'payments'>,
): Pick<Order, 'total' | 'paid' | 'balance'> {
  const subtotal = sumMoney(order.items.map((item) => item.lineTotal));
  const discountTotal = sumMoney(order.discounts.map((discount) => discount.amount));
  const total = clampMoneyToZero(subtractMoney(subtotal, discountTotal));
  const paid = sumMoney(order.payments.map((payment) => payment.amount));
  return { total, paid, balance: subtractMoney(total, paid) };
}

function requireIntegerInRange(
  name: string,
  value: number | null | undefined,
  min: number,
  max: number,
): void {
  if (value == null || !Number.isInteger(value) || value < min || value > max) {
    throw new AppError('invalid_data', `${name}=${value} must be an integer from ${min} to ${max}`);
  }
}

export function validatePricedItem(item: PricedItem): void {
  if (isNegativeMoney(item.unitPrice)) {
    throw new AppError('invalid_data', `unitPrice=${item.unitPrice} must be at least 0`);
  }
  if (item.pricing === 'perPiece') {
    requireIntegerInRange('pieces', item.pieces, MIN_PIECE_COUNT, MAX_PIECE_COUNT);
  } else if (item.widthCm != null || item.lengthCm != null) {
    requireIntegerInRange('widthCm', item.widthCm, MIN_SIZE_CM, MAX_SIZE_CM);
    requireIntegerInRange('lengthCm', item.lengthCm, MIN_SIZE_CM, MAX_SIZE_CM);
  }
}
