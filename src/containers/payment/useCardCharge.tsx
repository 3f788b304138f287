import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Money } from '../../domain/money';
import { chargeCard, type ChargeRequest } from '../../store/accounts/cardCharges';
import { useAppDispatch, useDependencies } from '../../store/hooks';
import { useSheetTarget } from '../useSheetTarget';
import { CardOutcomeSheet } from './CardOutcomeSheet';

export class CardRefusedError extends Error {}

interface ApprovalPrompt {
  amount: Money;
  resolve: (approvalCode: string | null) => void;
  reject: (error: Error) => void;
}

interface CardChargeControls {
  /** Rejects with a CardRefusedError when the card was not charged. */
  startCharge: (request: ChargeRequest) => Promise<void>;
  /** Render it beside the sheet that starts the charge. */
  approvalSheet: ReactElement | null;
}

export function useCardCharge(): CardChargeControls {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { createCardTerminal } = useDependencies();
  const { isVisible, target: prompt, open, close } = useSheetTarget<ApprovalPrompt>();

  // Leaving the screen without an answer makes the outcome unknown. An answered prompt ignores this.
  useEffect(() => () => prompt?.reject(new Error('the approval prompt was unmounted')), [prompt]);

  async function startCharge(request: ChargeRequest) {
    const terminal = createCardTerminal(
      (amount) => new Promise((resolve, reject) => open({ amount, resolve, reject })),
    );
    const result = await dispatch(chargeCard(terminal, request)).finally(close);
    if (!result.ok) throw new CardRefusedError(`the charge of amount=${request.amount} was refused`);
  }

  const approvalSheet = prompt && (
    <CardOutcomeSheet
      isVisible={isVisible}
      title={t('cardCharge.title')}
      instruction={t('cardCharge.instruction')}
      amount={prompt.amount}
      onOutcome={prompt.resolve}
    />
  );
  return { startCharge, approvalSheet };
}
