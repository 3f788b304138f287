import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, SectionLabel } from '../../../components';
import { PAYMENT_METHOD_ICONS } from '../../../containers/payment/PaymentMethodPicker';
import { useFormat } from '../../../i18n';
import type { ReportSectionProps } from './figures';

export function RevenueSplits({ report, onOpen }: ReportSectionProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <SectionLabel label={t('revenue.byMethod')} className="-mb-1 mt-1" />
      <ListCard>
        {report.methods.map(({ method, collectedAmount }) => (
          <ListRow
            key={method}
            title={t(`paymentMethods.${method}`)}
            leading={<IconTile icon={PAYMENT_METHOD_ICONS[method]} tone="info" />}
            value={format.formatMoney(collectedAmount)}
            hasChevron
            onPress={() => onOpen({ figure: 'collected', method })}
          />
        ))}
      </ListCard>
      <SectionLabel label={t('revenue.byModule')} className="-mb-1 mt-1" />
      <ListCard>
        {report.modules.map(({ module, collectedAmount, billedAmount }) => (
          <ListRow
            key={module}
            title={t(`modules.${module}`)}
            subtitle={t('revenue.billedAmount', { amount: format.formatMoney(billedAmount) })}
            value={format.formatMoney(collectedAmount)}
            hasChevron
            onPress={() => onOpen({ figure: 'collected', module })}
          />
        ))}
      </ListCard>
    </>
  );
}
