import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { ReadOnlyNotice } from '../../../containers/ReadOnlyNotice';
import { PlanEndingNotice } from '../../plan/PlanEndingNotice';
import { SetupCard } from '../../setup/SetupCard';
import type { OrderList } from './useOrderList';

/** Hidden during a search, whose results need the space above the keyboard. */
export function BusinessNotices({ list }: { list: OrderList }): ReactNode {
  if (list.isSearching) return null;
  return (
    <>
      <ReadOnlyNotice />
      <PlanEndingNotice />
      <SetupCard />
    </>
  );
}

export function OtherModuleNotice({ list }: { list: OrderList }): ReactNode {
  const { t } = useTranslation();
  const { isSearching, hasOtherModuleOrders, otherModule, changeFilter } = list;
  if (!isSearching || !hasOtherModuleOrders) return null;
  return (
    <Notice
      icon="search-outline"
      message={t(`orders.otherModuleMatches.${otherModule}`)}
      action={{ label: t('orders.show'), onPress: () => changeFilter({ module: otherModule }) }}
      className="mb-1"
    />
  );
}
