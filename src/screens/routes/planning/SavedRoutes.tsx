import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ChipRow, Pill, SectionLabel, Text, useIsWide } from '../../../components';
import { isStopPending, type RouteEntry } from '../../../domain/routes/stops';
import { useFormat } from '../../../i18n';
import { useCurrentUser } from '../../../store/session/sessionHooks';
import { RouteProgress } from '../RouteProgress';
import { formatRouteTitle, joinDetails } from '../stops/routeText';
import { useDriverName } from '../useDriverName';

const STATE_TONES = { draft: 'neutral', running: 'info', done: 'success' } as const;

function RouteCard({
  entry: { route, stops },
  className,
}: {
  entry: RouteEntry;
  className: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const navigation = useNavigation();
  const isOwnRoute = useCurrentUser().id === route.driverId;
  const driverName = useDriverName(route.driverId);
  const title = formatRouteTitle(t, route);
  const unseenCount = stops.filter((stop) => isStopPending(stop) && !stop.isSeen).length;

  return (
    <Card
      className={`gap-2 ${className}`}
      onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
    >
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="strong">{isOwnRoute ? title : driverName}</Text>
          <Text variant="small" color="muted">
            {joinDetails(formatRelativeDate(route.date), !isOwnRoute && title)}
          </Text>
        </View>
        <Pill tone={STATE_TONES[route.state]} label={t(`routes.states.${route.state}`)} />
      </View>
      <RouteProgress stops={stops} />
      {unseenCount > 0 && route.state !== 'done' && (
        <Pill
          tone="accent"
          icon="eye-off-outline"
          label={t('routes.unseenCount', { count: unseenCount })}
          className="self-start"
        />
      )}
    </Card>
  );
}

/** Renders nothing without `entries`. */
export function SavedRoutes({ entries }: { entries: RouteEntry[] }): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsWide() || entries.length === 1;
  if (entries.length === 0) return null;

  const cards = entries.map((entry) => (
    <RouteCard key={entry.route.id} entry={entry} className={isStacked ? '' : 'w-72'} />
  ));
  return (
    <>
      {isStacked ? cards : <ChipRow>{cards}</ChipRow>}
      <SectionLabel label={t('planning.title')} className="mt-1" />
    </>
  );
}
