import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components';
import { useFormat } from '../../i18n';
import { useIsOnline, useSyncStatus } from '../../store/sync/syncHooks';

// An ordinary online save is sent well within this time, so it never moves the layout.
const BUSY_DELAY_MS = 3_000;

export interface BannerContent {
  icon: IconName;
  text: string;
  needsAttention: boolean;
  /** From 0 to 1, while a queue of several batches is being sent. */
  progress?: number;
}

/** True at once while `isUrgent`, and after a delay while `isBusy`. It stays true until both have ended. */
function useIsShown(isUrgent: boolean, isBusy: boolean): boolean {
  const [wasShown, setWasShown] = useState(false);
  const isShown = isUrgent || (isBusy && wasShown);
  if (isShown !== wasShown) setWasShown(isShown);
  useEffect(() => {
    if (!isBusy) return;
    const timer = setTimeout(() => setWasShown(true), BUSY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isBusy]);
  return isShown;
}

/** Returns null while the banner has nothing to say. */
export function useBannerContent(): BannerContent | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isOffline = !useIsOnline();
  const status = useSyncStatus();
  const { attentionCount, sentCount, receivedCount, hasCaughtUp, lastError } = status;
  const waitingCount = status.waitingCount + status.uploadCount;
  const needsAttention = attentionCount > 0;
  const isDownloading = !hasCaughtUp && receivedCount > 0;
  const isShown = useIsShown(isOffline || needsAttention || isDownloading, waitingCount > 0 || !hasCaughtUp);
  if (!isShown) return null;

  if (!isOffline && !lastError && status.waitingCount > 0 && sentCount > 0) {
    const totalCount = sentCount + waitingCount;
    const text = t('sync.sending', { sent: formatNumber(sentCount), total: formatNumber(totalCount) });
    return { icon: 'cloud-upload-outline', text, needsAttention, progress: sentCount / totalCount };
  }
  const parts = [
    isOffline && t('sync.offline'),
    waitingCount > 0 && t('sync.waiting', { count: waitingCount }),
    needsAttention && t('sync.attention', { count: attentionCount }),
  ].filter(Boolean);
  if (parts.length === 0) {
    const received = formatNumber(receivedCount);
    const text = receivedCount > 0 ? t('sync.downloadingCount', { received }) : t('sync.downloading');
    return { icon: 'cloud-download-outline', text, needsAttention };
  }
  const onlineIcon = needsAttention ? 'alert-circle-outline' : 'cloud-upload-outline';
  return { icon: isOffline ? 'cloud-offline-outline' : onlineIcon, text: parts.join(' · '), needsAttention };
}
