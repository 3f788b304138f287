import { useNavigation, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Notice, QuotaMeter, Screen } from '../../components';
import { VirtualList } from '../../components/list/VirtualList';
import { LabelScanner } from '../../containers/LabelScanner';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import type { OrderItem } from '../../domain/records';
import { buildLoadMutation, listLoadEntries, type LoadEntry } from '../../domain/routes/loadCheck';
import { buildStartMutations, isItemLoaded } from '../../domain/routes/routeMutations';
import type { RouteEntry } from '../../domain/routes/stops';
import { useCanWrite, useCurrentUser } from '../../store/session/sessionHooks';
import { layout } from '../../theme';
import type { StackRoute } from '../../types/navigation';
import { LeaveBehindSheet } from './loading/LeaveBehindSheet';
import { LoadRow } from './loading/LoadRow';
import { useLoadScan } from './loading/useLoadScan';
import { RouteLoader } from './RouteLoader';
import { useOwnRunningRoute, useRouteCommands } from './useRouteCommands';

function LoadCheck({ entry: { route, stops } }: { entry: RouteEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite('editItems');
  const isOwnDraft = useCurrentUser().id === route.driverId && route.state === 'draft';
  const runningRoute = useOwnRunningRoute();
  const { trySave, showRoutesTab } = useRouteCommands();
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const [wasLoadedByItemId, setWasLoadedByItemId] = useState<Record<string, boolean>>({});

  const entries = listLoadEntries(stops);
  const handleScan = useLoadScan(entries);
  const loadedCount = entries.filter(({ item }) => isItemLoaded(item)).length;
  const missingCount = entries.length - loadedCount;
  // A row that was ticked by hand stays where it is, so that the next row does not move under the finger.
  const isListedLast = ({ item }: LoadEntry) => wasLoadedByItemId[item.id] ?? isItemLoaded(item);
  const listedEntries = [...entries.filter((entry) => !isListedLast(entry)), ...entries.filter(isListedLast)];

  function handleToggle(item: OrderItem): void {
    setWasLoadedByItemId({ [item.id]: isItemLoaded(item), ...wasLoadedByItemId });
    void trySave([buildLoadMutation(item, !isItemLoaded(item))]);
  }

  async function startRoute(leftBehindOrderIds: string[]): Promise<void> {
    setIsWarningVisible(false);
    if (await trySave(buildStartMutations(route.id, stops, leftBehindOrderIds))) showRoutesTab();
  }

  const header = (
    <View className="gap-3 pb-3 pt-4">
      {canWrite && entries.length > 0 && <LabelScanner onScan={handleScan} isPaused={isWarningVisible} />}
      <ReadOnlyNotice />
      {entries.length === 0 ? (
        <Notice message={t('loadCheck.nothingToLoad')} />
      ) : (
        <Card>
          <QuotaMeter
            variant="progress"
            label={t('loadCheck.progress', { loadedCount, total: entries.length })}
            detail={
              missingCount > 0
                ? t('loadCheck.missingCount', { count: missingCount })
                : t('loadCheck.complete')
            }
            used={loadedCount}
            total={entries.length}
          />
        </Card>
      )}
    </View>
  );

  return (
    <Screen
      title={t('loadCheck.title')}
      onBack={navigation.goBack}
      scrolls={false}
      footer={
        canWrite &&
        isOwnDraft &&
        !runningRoute && (
          <Button
            variant="dark"
            label={t('routes.start')}
            onPress={() => (missingCount > 0 ? setIsWarningVisible(true) : startRoute([]))}
          />
        )
      }
    >
      <VirtualList
        data={listedEntries}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: entry, index }) => (
          <LoadRow
            {...entry}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            isDisabled={!canWrite}
            onToggle={() => handleToggle(entry.item)}
          />
        )}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: layout.gutter, paddingBottom: layout.gutter }}
      />
      <LeaveBehindSheet
        isVisible={isWarningVisible}
        stops={stops}
        onStart={startRoute}
        onClose={() => setIsWarningVisible(false)}
      />
    </Screen>
  );
}

export function LoadCheckScreen(): ReactNode {
  const { routeId } = useRoute<StackRoute<'LoadCheck'>>().params;
  return <RouteLoader routeId={routeId}>{(entry) => <LoadCheck entry={entry} />}</RouteLoader>;
}
