import { useTranslation } from 'react-i18next';

import type { ScanFeedback } from '../../../containers/LabelScanner';
import { getDisplayCode } from '../../../domain/labels';
import { buildLoadMutation, type LoadEntry } from '../../../domain/routes/loadCheck';
import { isItemLoaded } from '../../../domain/routes/routeMutations';
import type { ItemEntry } from '../../../storage/labelQueries';
import { useSaveMutations } from '../../../store/sync/syncHooks';

/** The returned function ticks off a scanned item that is among `entries`, and says what happened. */
export function useLoadScan(entries: LoadEntry[]): (scan: ItemEntry) => Promise<ScanFeedback> {
  const { t } = useTranslation();
  const saveMutations = useSaveMutations();

  return async ({ item, customer }) => {
    const code = getDisplayCode(item);
    if (!entries.some((entry) => entry.item.id === item.id)) {
      const message = item.rack ? t('loadCheck.putBackOnRack', { rack: item.rack }) : t('loadCheck.putBack');
      return { outcome: 'wrong', title: t('loadCheck.wrongItem', { code }), message };
    }
    if (isItemLoaded(item)) return { outcome: 'repeat', title: t('loadCheck.scannedAgain', { code }) };
    await saveMutations([buildLoadMutation(item, true)]);
    const title = t('loadCheck.scanned', { code });
    if (item.status === 'received')
      return { outcome: 'warning', title, message: t('loadCheck.scannedUnwashed') };
    return { outcome: 'success', title, message: customer?.name };
  };
}
