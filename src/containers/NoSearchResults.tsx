import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components';

/** The empty state of a search for a customer or an order. */
export function NoSearchResults({ action }: Pick<ComponentProps<typeof EmptyState>, 'action'>): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('common.noResults')}
      message={t('orders.noResultsMessage')}
      action={action}
    />
  );
}
