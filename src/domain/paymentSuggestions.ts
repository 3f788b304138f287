import { convertKurusToMoney, convertMoneyToKurus, type Money } from './money';

const ROUNDING_STEPS_KURUS = [100_00, 500_00, 1000_00];
const MAX_SUGGESTION_COUNT = 2;

/** The round amounts below `amountDue` that a customer is likely to hand over, largest first. */
export function suggestRoundAmounts(amountDue: Money): Money[] {
  const dueKurus = convertMoneyToKurus(amountDue);
  const roundAmounts = ROUNDING_STEPS_KURUS.map((step) => dueKurus - (dueKurus % step));
  return [...new Set(roundAmounts)]
    .filter((kurus) => kurus > 0 && kurus < dueKurus)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(convertKurusToMoney);
}
