import type { TFunction } from 'i18next';
import { type AnyObjectSchema, object, string } from 'yup';

import { buildAmountRule, buildTextRule } from '../../components';
import type { ItemDraft } from '../../domain/itemDrafts';
import { MAX_NOTE_LENGTH, MAX_SIZE_CM, MIN_SIZE_CM } from '../../domain/limits';
import { type Money, parseTypedAmount, ZERO_MONEY } from '../../domain/money';
import type { PricedItem } from '../../domain/pricing';
import type { ItemStatus, Pricing } from '../../domain/records';
import { parseTypedSize, splitTypedSizePair } from '../../domain/sizes';

const MAX_UNIT_PRICE = '99999.99';

export interface ItemFormValues {
  kind: string;
  priceItemId: string | null;
  pricing: Pricing;
  unitPrice: string;
  width: string;
  length: string;
  pieces: number;
  note: string;
  isNotCollected: boolean;
}

type TypedSides = Pick<ItemFormValues, 'width' | 'length'>;

/** Both sides may be typed or pasted into the width field, as "200x300". */
function getTypedSides({ width, length }: TypedSides): TypedSides {
  const pair = length.trim() === '' ? splitTypedSizePair(width) : null;
  return pair ? { width: pair[0], length: pair[1] } : { width: width.trim(), length: length.trim() };
}

function buildSideRule(t: TFunction, side: keyof TypedSides, isRequired: boolean) {
  return string().test('size', (_text, { parent, createError }) => {
    const sides = getTypedSides(parent);
    if (parent.pricing !== 'perM2' || (!isRequired && sides.width === '' && sides.length === '')) return true;
    const size = sides[side] === '' ? ({ error: 'missing' } as const) : parseTypedSize(sides[side]);
    if ('sizeCm' in size) return true;
    return createError({
      message: t(`orderItems.sizeErrors.${size.error}`, { min: MIN_SIZE_CM, max: MAX_SIZE_CM }),
    });
  });
}

export function buildItemSchema(t: TFunction, { requiresSize }: { requiresSize: boolean }): AnyObjectSchema {
  return object({
    kind: buildTextRule(t),
    unitPrice: buildAmountRule(t, { allowsZero: true, maxAmount: MAX_UNIT_PRICE }),
    width: buildSideRule(t, 'width', requiresSize),
    length: buildSideRule(t, 'length', requiresSize),
    note: buildTextRule(t, { isRequired: false, maxLength: MAX_NOTE_LENGTH }),
  });
}

export function getItemFormValues(
  item: ItemDraft | null,
  formatAmountInput: (amount: Money) => string,
): ItemFormValues {
  return {
    kind: item?.kind ?? '',
    priceItemId: item?.priceItemId ?? null,
    pricing: item?.pricing ?? 'perM2',
    unitPrice: item ? formatAmountInput(item.unitPrice) : '',
    width: String(item?.widthCm ?? ''),
    length: String(item?.lengthCm ?? ''),
    pieces: item?.pieces ?? 1,
    note: item?.note ?? '',
    isNotCollected: item?.status === 'notCollected',
  };
}

function readSizeCm(text: string): number | null {
  const size = parseTypedSize(text);
  return 'sizeCm' in size ? size.sizeCm : null;
}

/** Also reads values that are still being typed: an unreadable size is null, and a price 0. */
export function readPricedItem(values: ItemFormValues): Required<Omit<PricedItem, 'status'>> {
  const { pricing, pieces } = values;
  const unitPrice = parseTypedAmount(values.unitPrice) ?? ZERO_MONEY;
  if (pricing === 'perPiece') return { pricing, unitPrice, pieces, widthCm: null, lengthCm: null };
  const { width, length } = getTypedSides(values);
  return { pricing, unitPrice, pieces: null, widthCm: readSizeCm(width), lengthCm: readSizeCm(length) };
}

export function readItemDraft(
  values: ItemFormValues,
  id: string,
  status: ItemStatus = 'received',
): ItemDraft {
  const { kind, priceItemId, note, isNotCollected } = values;
  const collectedStatus = status === 'notCollected' ? 'received' : status;
  return {
    id,
    kind,
    priceItemId,
    note,
    status: isNotCollected ? 'notCollected' : collectedStatus,
    ...readPricedItem(values),
  };
}
