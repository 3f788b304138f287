import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, ListCard, SectionLabel } from '../../../components';
import type { ExcludedStop } from '../../../domain/routes/planning';
import { getVisitDate, type Stop } from '../../../domain/routes/stops';
import { useFormat } from '../../../i18n';
import { getStopName, joinDetails } from '../stops/routeText';
import { StopRow } from '../stops/StopRow';
import { useDriverName } from '../useDriverName';

const COLLAPSED_ROW_COUNT = 5;

interface ExcludedStopsProps {
  stops: ExcludedStop[];
  onAdd: (stops: Stop[]) => void;
}

function ExcludedStopRow({ stop, onAdd }: { stop: ExcludedStop; onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const navigation = useNavigation();
  const name = useDriverName(stop.order.driverId);
  const visitDate = getVisitDate(stop);
  const reason = t(`planning.exclusionReasons.${stop.exclusionReason}`, {
    name,
    date: visitDate && formatRelativeDate(visitDate),
  });

  return (
    <StopRow
      stop={stop}
      subtitle={joinDetails(stop.address?.neighbourhood, reason)}
      trailing={
        <IconButton
          icon="add"
          color="primary"
          label={t('planning.addStop', { name: getStopName(t, stop) })}
          onPress={onAdd}
        />
      }
      onPress={() => navigation.navigate('OrderDetail', { orderId: stop.orderId })}
    />
  );
}

/** Visits that could join the plan. Renders nothing when there is none. */
export function ExcludedStops({ stops, onAdd }: ExcludedStopsProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (stops.length === 0) return null;

  const listedStops = isExpanded ? stops : stops.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View>
      <View className="-mr-3 flex-row items-center justify-between">
        <SectionLabel label={t('planning.excluded', { count: stops.length })} className="shrink" />
        <Button variant="text" size="small" label={t('planning.addAll')} onPress={() => onAdd(stops)} />
      </View>
      <ListCard>
        {listedStops.map((stop) => (
          <ExcludedStopRow key={stop.orderId} stop={stop} onAdd={() => onAdd([stop])} />
        ))}
        {listedStops.length < stops.length && (
          <Button
            variant="text"
            size="small"
            label={t('planning.showAll')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </View>
  );
}
