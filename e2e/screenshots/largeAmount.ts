export const LARGE_AMOUNT = '1234567.89';

/** Adds up to LARGE_AMOUNT, within the limit on a unit price. */
export const LARGE_AMOUNT_ITEMS = [
  { pricing: 'perPiece' as const, pieces: 12, unitPrice: '99999.99' },
  { pricing: 'perPiece' as const, pieces: 1, unitPrice: '34568.01' },
];
