import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Billing, Package, Purchase } from '../../api/billing/billing.api';
import { Button, EmptyState, IconTile, ListCard, ListRow, SectionLabel, useToast } from '../../components';
import { useSheetTarget } from '../../containers/useSheetTarget';
import { useFormat } from '../../i18n';
import { createId } from '../../platform/random';
import { useCreatePurchaseMutation } from '../../store/billing/billingEndpoints';
import { PurchaseSheet } from './PurchaseSheet';
import { usePackageName } from './usePackageName';

const PACKAGE_KINDS = ['plan', 'sms', 'storage'] as const;
const KIND_ICONS = { plan: 'ribbon-outline', sms: 'chatbubble-outline', storage: 'images-outline' } as const;

function Section({ label, rows }: { label: string; rows: ReactNode[] }) {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionLabel label={label} className="-mb-1 mt-1" />
      <ListCard>{rows}</ListCard>
    </>
  );
}

export function BillingSections({
  billing: { bankAccount, packages, purchases },
}: {
  billing: Billing;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { showError } = useToast();
  const getPackageName = usePackageName();
  const [createPurchase] = useCreatePurchaseMutation();
  const sheet = useSheetTarget<Purchase>();

  function renderPackage(item: Package) {
    const { kind, quantity, price } = item;
    const handleBuy = () =>
      createPurchase({ id: createId(), kind, quantity }).unwrap().then(sheet.open, showError);
    return (
      <ListRow
        key={`${kind}-${quantity}`}
        title={getPackageName(item)}
        subtitle={formatMoney(price)}
        leading={<IconTile icon={KIND_ICONS[kind]} tone="info" />}
        trailing={
          <Button
            label={t('plan.buy')}
            accessibilityLabel={`${t('plan.buy')}: ${getPackageName(item)}`}
            variant={kind === 'plan' ? 'primary' : 'tint'}
            size="small"
            onPress={handleBuy}
          />
        }
      />
    );
  }

  function renderPurchase(purchase: Purchase) {
    const isPending = purchase.status === 'pending';
    return (
      <ListRow
        key={purchase.id}
        title={getPackageName(purchase)}
        subtitle={`${formatMoney(purchase.price)} · ${isPending ? purchase.reference : formatDate(purchase.confirmedAt ?? purchase.createdAt)}`}
        leading={
          isPending ? (
            <IconTile icon="time-outline" tone="warning" />
          ) : (
            <IconTile icon="checkmark" tone="success" />
          )
        }
        hasChevron={isPending}
        onPress={isPending ? () => sheet.open(purchase) : undefined}
      />
    );
  }

  return (
    <>
      <Section
        label={t('plan.pending')}
        rows={purchases.filter(({ status }) => status === 'pending').map(renderPurchase)}
      />
      {packages.length === 0 && (
        <EmptyState
          icon="card-outline"
          tone="neutral"
          title={t('plan.unavailableTitle')}
          message={t('plan.unavailableMessage')}
        />
      )}
      {PACKAGE_KINDS.map((kind) => (
        <Section
          key={kind}
          label={t(`plan.kinds.${kind}`)}
          rows={packages.filter((item) => item.kind === kind).map(renderPackage)}
        />
      ))}
      <Section
        label={t('plan.history')}
        rows={purchases.filter(({ status }) => status === 'confirmed').map(renderPurchase)}
      />
      {sheet.target && (
        <PurchaseSheet
          key={sheet.target.id}
          purchase={sheet.target}
          bankAccount={bankAccount}
          isVisible={sheet.isVisible}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
