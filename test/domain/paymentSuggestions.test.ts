import { suggestRoundAmounts } from '../../src/domain/paymentSuggestions';

test.each([
  ['710.80', ['700.00', '500.00']],
  ['1037.50', ['1000.00']],
  ['1700.00', ['1500.00', '1000.00']],
  ['300.00', []],
  ['35.00', []],
])('for %s due, suggests %j', (amountDue, suggestions) => {
  expect(suggestRoundAmounts(amountDue)).toEqual(suggestions);
});
