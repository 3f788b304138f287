import type { Money } from '../domain/money';

export type ChargeResult = { ok: true; cardRef: string } | { ok: false };

export interface CardTerminal {
  /** Rejects when the outcome is unknown. A refusal is a result. */
  charge(amount: Money): Promise<ChargeResult>;
}

/** Shows `amount` to staff. Resolves with the approval code that they enter, or null if the card was not charged. */
export type AskForApprovalCode = (amount: Money) => Promise<string | null>;

export function convertApprovalCode(approvalCode: string | null): ChargeResult {
  return approvalCode === null ? { ok: false } : { ok: true, cardRef: approvalCode };
}

/** The bank's POS device has no link to the phone: staff charge the card on it and copy the code from its slip. */
export function createBankPosTerminal(askForApprovalCode: AskForApprovalCode): CardTerminal {
  return { charge: async (amount) => convertApprovalCode(await askForApprovalCode(amount)) };
}
