import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, useToast } from '../../components';
import { useFormat } from '../../i18n';
import { convertApprovalCode } from '../../platform/cardTerminal';
import type { CardCharge } from '../../storage/cardCharges';
import { useListInterruptedCardChargesQuery } from '../../store/accounts/accountEndpoints';
import { concludeCardCharge } from '../../store/accounts/cardCharges';
import { useAppDispatch } from '../../store/hooks';
import { StatusStrip } from '../printing/StatusStrip';
import { CardOutcomeSheet } from './CardOutcomeSheet';

function InterruptedCharge({ charge }: { charge: CardCharge }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormat();
  const { showSuccess } = useToast();
  const dispatch = useAppDispatch();
  const [isPostponed, setIsPostponed] = useState(false);
  const amount = formatMoney(charge.amount);

  async function handleOutcome(approvalCode: string | null) {
    await dispatch(concludeCardCharge(charge.id, convertApprovalCode(approvalCode)));
    if (approvalCode !== null) showSuccess(t('paymentSheet.recorded', { amount }));
  }

  return (
    <>
      <StatusStrip
        icon="card-outline"
        tone="warning"
        label={t('cardCharge.unconfirmed', { amount })}
        onPress={() => setIsPostponed(false)}
      >
        <Icon name="chevron-forward" color="warning" />
      </StatusStrip>
      <CardOutcomeSheet
        isVisible={!isPostponed}
        title={t('cardCharge.interruptedTitle')}
        subtitle={`${charge.customerName} · ${formatDateTime(charge.startedAt)}`}
        instruction={t('cardCharge.interruptedInstruction')}
        amount={charge.amount}
        onOutcome={handleOutcome}
        onPostpone={() => setIsPostponed(true)}
      />
    </>
  );
}

/** Mounted once above every screen. Asks about a card charge whose outcome the app never learnt. */
export function InterruptedChargeHost(): ReactNode {
  const charge = useListInterruptedCardChargesQuery(undefined).data?.[0];
  return charge ? <InterruptedCharge key={charge.id} charge={charge} /> : null;
}
