import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuotaMeter } from '../../components';
import { useFormat } from '../../i18n';
import { useBusiness } from '../../store/session/sessionHooks';

export function StorageMeter(): ReactNode {
  const { t } = useTranslation();
  const { formatStorageSize } = useFormat();
  const { storageUsedMb, storageQuotaMb } = useBusiness();

  return (
    <QuotaMeter
      label={t('media.storage.title')}
      detail={t('media.storage.usage', {
        used: formatStorageSize(storageUsedMb),
        quota: formatStorageSize(storageQuotaMb),
      })}
      used={storageUsedMb}
      total={storageQuotaMb}
    />
  );
}
