import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../domain/errors';
import { getErrorCode, getErrorMessage } from '../i18n/errors';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const isOffline = isConnectionError({ code: getErrorCode(error), message: '' });
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry, icon: 'refresh-outline', variant: 'secondary' }}
    />
  );
}
