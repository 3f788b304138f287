import type { Money } from '../src/domain/money';
import type { CardTerminal, ChargeResult } from '../src/platform/cardTerminal';

const FIRST_APPROVAL_CODE = 100_001;

export class FakeCardTerminal implements CardTerminal {
  /** `hang` never answers, like an app that is killed during a charge. */
  behaviour: 'approve' | 'refuse' | 'hang' = 'approve';
  readonly requestedAmounts: Money[] = [];

  async charge(amount: Money): Promise<ChargeResult> {
    const cardRef = String(FIRST_APPROVAL_CODE + this.requestedAmounts.length);
    this.requestedAmounts.push(amount);
    if (this.behaviour === 'hang') return new Promise(() => undefined);
    return this.behaviour === 'approve' ? { ok: true, cardRef } : { ok: false };
  }
}
