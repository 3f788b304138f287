// Names of 40 characters and ₺1.234.567,89, which every screen must show without clipping.
import type { BusinessApi } from './BusinessApi';

export const LONG_NAME = 'Abdurrahman Muhammed Karaosmanoğlu Şahin';
export const LONG_BUSINESS_NAME = 'Karaosmanoğlu Halı ve Koltuk Yıkama Ltd.';
export const LARGE_AMOUNT = '1234567.89';

/** Adds up to LARGE_AMOUNT, within the limit on a unit price. */
export const LARGE_AMOUNT_ITEMS = [
  { pricing: 'perPiece' as const, pieces: 12, unitPrice: '99999.99' },
  { pricing: 'perPiece' as const, pieces: 1, unitPrice: '34568.01' },
];

/** An order in washing of LONG_NAME that totals LARGE_AMOUNT, with a long item name. */
export async function createLongTextOrder(api: BusinessApi) {
  const order = await api.createOrder({
    customer: await api.createCustomer({ name: LONG_NAME }),
    items: [
      { kind: 'El dokuması Hereke ipek salon halısı', widthCm: 300, lengthCm: 500, unitPrice: '82304.52' },
      { kind: 'Yolluk', pricing: 'perPiece', unitPrice: '0.09' },
    ],
  });
  await api.changeStages(order.id, 'washing');
  return order;
}
