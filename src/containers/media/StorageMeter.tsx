import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuotaMeter } from '../../components';
import { useFormat } from '../../i18n';
import { useBusiness } from '../../store/session/sessionHooks';

const MB_PER_GB = 1024;

export function StorageMeter(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { storageUsedMb, storageQuotaMb } = useBusiness();
  const formatSize = (sizeMb: number) =>
    sizeMb < MB_PER_GB ? `${formatNumber(sizeMb, 1)} MB` : `${formatNumber(sizeMb / MB_PER_GB, 1)} GB`;

  return (
    <QuotaMeter
      label={t('media.storage.title')}
      detail={t('media.storage.usage', {
        used: formatSize(storageUsedMb),
        quota: formatSize(storageQuotaMb),
      })}
      used={storageUsedMb}
      total={storageQuotaMb}
    />
  );
}
