import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Screen, SectionLabel } from '../../components';
import { VirtualList } from '../../components/list/VirtualList';
import { ListPlaceholder } from '../../containers/ListPlaceholder';
import { useFormat } from '../../i18n';
import type { InboxEntry } from '../../storage/notificationQueries';
import {
  useCountUnreadNotificationsQuery,
  useListInboxEntriesQuery,
  useMarkNotificationsReadMutation,
} from '../../store/notifications/notificationEndpoints';
import { useIsOnline, usePullToRefresh } from '../../store/sync/syncHooks';
import { layout } from '../../theme';
import { AlertPermissionNotice } from './AlertPermissionNotice';
import { NotificationCard } from './NotificationCard';

const PAGE_SIZE = 50;

/** Marks the inbox as read, and returns the IDs that were unread on this visit, which stay highlighted. */
function useMarkAsRead(entries: InboxEntry[]): Set<string> {
  const [markRead] = useMarkNotificationsReadMutation();
  const { data: unreadCount = 0 } = useCountUnreadNotificationsQuery(undefined);
  const isFocused = useIsFocused();
  const canMark = useIsOnline() && isFocused && unreadCount > 0;
  const newestAt = entries[0]?.at;
  useEffect(() => {
    if (canMark && newestAt) void markRead(newestAt);
  }, [canMark, newestAt, markRead]);

  const [newIds, setNewIds] = useState(new Set<string>());
  const addedIds = entries.filter(({ id, isRead }) => !isRead && !newIds.has(id)).map(({ id }) => id);
  if (addedIds.length > 0) setNewIds(new Set([...newIds, ...addedIds]));
  return newIds;
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const navigation = useNavigation();
  const pullToRefresh = usePullToRefresh();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useListInboxEntriesQuery({ limit });
  const entries = query.data ?? [];
  const newIds = useMarkAsRead(entries);

  function renderRow({ item: entry, index }: { item: InboxEntry; index: number }) {
    const day = formatRelativeDate(entry.at);
    const newerEntry = entries[index - 1];
    const isFirstOfDay = !newerEntry || formatRelativeDate(newerEntry.at) !== day;
    return (
      <View className="pb-2">
        {isFirstOfDay && <SectionLabel label={day} className="pb-2 pt-1" />}
        <NotificationCard
          entry={entry}
          isNew={newIds.has(entry.id)}
          onPress={() => navigation.navigate('OrderDetail', { orderId: entry.orderId })}
        />
      </View>
    );
  }

  return (
    <Screen title={t('notifications.title')} onBack={navigation.goBack} scrolls={false}>
      <VirtualList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        ListHeaderComponent={<AlertPermissionNotice />}
        ListEmptyComponent={
          <ListPlaceholder query={query}>
            <EmptyState
              icon="notifications-outline"
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyMessage')}
            />
          </ListPlaceholder>
        }
        onEndReached={() => entries.length === limit && setLimit(limit + PAGE_SIZE)}
        contentContainerStyle={{ paddingHorizontal: layout.gutter, paddingVertical: 12 }}
        {...pullToRefresh}
      />
    </Screen>
  );
}
