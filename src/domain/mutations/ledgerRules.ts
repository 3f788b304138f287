import { AppError } from '../errors';
import { isPositiveMoney, negateMoney } from '../money';
import { hasPermission } from '../permissions';
import type { MutationRules } from './mutationRule';

export const LEDGER_RULES: MutationRules<'ledgerEntries', 'expense.create'> = {
  'expense.create': {
    collection: 'ledgerEntries',
    getRecordId: (payload) => payload.id,
    validate: ({ amount }: { amount: string }) => {
      if (!isPositiveMoney(amount)) throw new AppError('invalid_data', `amount=${amount} must be above 0`);
    },
    create: ({ id, amount, category, method = 'cash', note = '' }, { user, occurredAt }) => ({
      id,
      kind: 'expense',
      amount: negateMoney(amount),
      method,
      userId: user.id,
      isHeld: method === 'cash' && !hasPermission(user.role, 'manageAccounts'),
      category,
      expectedAmount: null,
      orderId: null,
      reversedEntryId: null,
      note,
      byUserId: user.id,
      at: occurredAt,
      version: 0,
    }),
  },
};
