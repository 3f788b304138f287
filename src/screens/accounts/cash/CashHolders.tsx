import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListCard, ListRow, SectionLabel } from '../../../components';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import type { CashHolder } from '../../../domain/accounts';
import { isNegativeMoney, ZERO_MONEY } from '../../../domain/money';
import { useFormat } from '../../../i18n';
import { useCanWrite } from '../../../store/session/sessionHooks';
import { HandoverSheet } from './HandoverSheet';

export function CashHolders({ holders = [] }: { holders: CashHolder[] | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormat();
  const canHandOver = useCanWrite('manageAccounts');
  const { isVisible, target, open, close } = useSheetTarget<CashHolder>();
  // The open sheet follows the live amount. A holder who has left the list holds nothing.
  const openHolder =
    target && (holders.find(({ id }) => id === target.id) ?? { ...target, amount: ZERO_MONEY });

  function renderHolder(holder: CashHolder) {
    const { id, displayName, amount, lastHandoverAt } = holder;
    return (
      <ListRow
        key={id}
        title={displayName}
        subtitle={
          lastHandoverAt ? t('cash.since', { time: formatDateTime(lastHandoverAt) }) : t('cash.noHandover')
        }
        leading={<Avatar name={displayName} />}
        value={formatMoney(amount)}
        valueColor={isNegativeMoney(amount) ? 'danger' : 'main'}
        valueCaption={canHandOver ? t('cash.handOver') : undefined}
        valueCaptionColor="primary"
        onPress={canHandOver ? () => open(holder) : undefined}
      />
    );
  }

  return (
    <>
      {holders.length > 0 && (
        <>
          <SectionLabel label={t('cash.withDrivers')} className="-mb-1 mt-1" />
          <ListCard>{holders.map(renderHolder)}</ListCard>
        </>
      )}
      {openHolder && <HandoverSheet isVisible={isVisible} holder={openHolder} onClose={close} />}
    </>
  );
}
