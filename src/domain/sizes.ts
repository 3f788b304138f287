import Big from 'big.js';

import { MAX_SIZE_CM, MIN_SIZE_CM } from './limits';

type SizeError = 'unreadable' | 'notWholeCm' | 'looksLikeMetres' | 'outOfRange';

type ParsedSize = { sizeCm: number } | { error: SizeError };

const CM_PER_METRE = 100;
const SIZE_PATTERN = /^(\d*)(?:[.,](\d*))?\s*(?:(cm|santim(?:etre)?)|(m|mt|metre|metres|meter|meters))?\.?$/i;
const SIZE_PAIR_PATTERN = /^(.*\d[^x×*]*)[x×*]\s*(\d.*)$/i;

/**
 * Reads "200", "200 cm", "2,5 m" or "2.5". Without a unit, only a fraction below MIN_SIZE_CM means
 * metres. Every other doubtful size is an error, because a wrong guess changes the price 100-fold.
 */
export function parseTypedSize(text: string): ParsedSize {
  const [, integerPart = '', fractionPart = '', centimetreUnit, metreUnit] =
    SIZE_PATTERN.exec(text.trim()) ?? [];
  if (integerPart + fractionPart === '') return { error: 'unreadable' };
  // "1.200" is 1200 cm with a thousands separator, or 1.2 m.
  if (fractionPart.length > 2 && !metreUnit) return { error: 'notWholeCm' };

  const value = new Big(`0${integerPart}.${fractionPart}0`);
  const isImplicitMetres = !centimetreUnit && !metreUnit && value.gt(0) && value.lt(MIN_SIZE_CM);
  if (isImplicitMetres && fractionPart === '') return { error: 'looksLikeMetres' };

  const sizeCm = (metreUnit || isImplicitMetres ? value.times(CM_PER_METRE) : value).toNumber();
  if (sizeCm < MIN_SIZE_CM || sizeCm > MAX_SIZE_CM) return { error: 'outOfRange' };
  return Number.isInteger(sizeCm) ? { sizeCm } : { error: 'notWholeCm' };
}

/** Splits "200x300" into its two sides. Returns null for any other text. */
export function splitTypedSizePair(text: string): [width: string, length: string] | null {
  const [, width, length] = SIZE_PAIR_PATTERN.exec(text) ?? [];
  return width && length ? [width.trim(), length.trim()] : null;
}
