import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanFeedback } from '../../containers/LabelScanner';
import { useHandOver } from '../../containers/plant/useHandOver';
import { getDisplayCode } from '../../domain/labels';
import { buildStatusMutations, getScanWarning, normalizeRack } from '../../domain/plant/scanRules';
import type { OrderItem } from '../../domain/records';
import { listUndeliveredItems } from '../../domain/routes/routeMutations';
import type { ItemEntry } from '../../storage/labelQueries';
import { useSaveMutations } from '../../store/sync/syncHooks';
import { describeWrongOrder, getCustomerName } from './scanFeedback';

type ScannedStatus = 'ready' | 'loaded' | 'delivered';

interface StatusScans {
  /** `rackText` applies to "ready" only. When it is empty, the item keeps its rack. */
  applyStatus: (status: ScannedStatus, entry: ItemEntry, rackText: string) => Promise<ScanFeedback>;
  /** The order that is partly handed over. Until it is complete, another customer's label is refused. */
  openDelivery: ItemEntry | null;
  closeDelivery: () => void;
}

/** `onSaved` is called for each item whose scan changed it. */
export function useStatusScans(onSaved: (item: OrderItem) => void): StatusScans {
  const { t } = useTranslation();
  const saveMutations = useSaveMutations();
  const handOverItems = useHandOver();
  const [openDelivery, setOpenDelivery] = useState<ItemEntry | null>(null);

  function describeRepeat(status: ScannedStatus, entry: ItemEntry): ScanFeedback {
    const title = t(`scanning.repeated.${status}`, { code: getDisplayCode(entry.item) });
    return { outcome: 'repeat', title, message: getCustomerName(t, entry) };
  }

  async function deliverItem(entry: ItemEntry): Promise<ScanFeedback> {
    const { order, item } = entry;
    const code = getDisplayCode(item);
    if (openDelivery && openDelivery.order.customerId !== order.customerId)
      return describeWrongOrder(t, entry);
    if (item.status === 'delivered') return describeRepeat('delivered', entry);
    if (!(await handOverItems(order, [item])))
      return { outcome: 'wrong', title: t('scanning.notDelivered', { code }) };

    onSaved(item);
    const count = listUndeliveredItems(order).length - 1;
    setOpenDelivery(count > 0 ? entry : null);
    const progress = count > 0 ? t('handOver.remainingCount', { count }) : t('scanning.orderComplete');
    return {
      outcome: 'success',
      title: t(order.stage === 'cancelled' ? 'scanning.handedBack' : 'scanning.applied.delivered', { code }),
      message: `${getCustomerName(t, entry)} · ${progress}`,
    };
  }

  async function applyStatus(
    status: ScannedStatus,
    entry: ItemEntry,
    rackText: string,
  ): Promise<ScanFeedback> {
    if (status === 'delivered') return deliverItem(entry);
    const { order, item } = entry;
    const rack = (status === 'ready' && normalizeRack(rackText)) || item.rack;
    const mutations = buildStatusMutations(item, { status, rack });
    if (mutations.length === 0) return describeRepeat(status, entry);
    await saveMutations(mutations);
    onSaved(item);

    const title = t(`scanning.applied.${status}`, { code: getDisplayCode(item) });
    const warning = getScanWarning(status, order, item);
    if (warning) return { outcome: 'warning', title, message: t(`scanning.warnings.${warning}`) };

    const items = listUndeliveredItems(order);
    const doneCount = items.filter(
      (other) => other.id === item.id || [status, 'loaded'].includes(other.status),
    ).length;
    const details = [
      status === 'ready' && rack && t('orderItems.rack', { rack }),
      getCustomerName(t, entry),
      order.stage === 'cancelled'
        ? t('plant.toReturn')
        : t('scanning.orderProgress', { doneCount, total: items.length }),
    ];
    return { outcome: 'success', title, message: details.filter(Boolean).join(' · ') };
  }

  return { applyStatus, openDelivery, closeDelivery: () => setOpenDelivery(null) };
}
