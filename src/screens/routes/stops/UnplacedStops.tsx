import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, ListCard, Notice, Text } from '../../../components';
import type { Stop } from '../../../domain/routes/stops';
import { getStopNeighbourhood } from '../../../domain/routes/trips';
import { groupByNeighbourhood } from '../../../domain/savedAddresses';
import { useCanWrite } from '../../../store/session/sessionHooks';
import { getStopName } from './routeText';
import { StopRow } from './StopRow';

interface UnplacedStopsProps {
  stops: Stop[];
  onPressStop: (stop: Stop) => void;
  onAddLocation: (stop: Stop) => void;
}

/** Stops without coordinates, by neighbourhood. Renders nothing when there is none. */
export function UnplacedStops({ stops, onPressStop, onAddLocation }: UnplacedStopsProps): ReactNode {
  const { t } = useTranslation();
  const canEditAddress = useCanWrite('editCustomers');
  if (stops.length === 0) return null;

  return (
    <View testID="unplaced-stops" className="gap-3">
      <Notice
        tone="warning"
        title={t('stops.unplaced', { count: stops.length })}
        message={t('stops.unplacedMessage')}
      />
      {groupByNeighbourhood(stops, getStopNeighbourhood).map(({ key, name, members }) => (
        <View key={key} className="gap-2">
          <Text role="heading" variant="label" color="secondary">
            {name || t('stops.noNeighbourhood')}
          </Text>
          <ListCard>
            {members.map((stop) => (
              <StopRow
                key={stop.orderId}
                stop={stop}
                trailing={
                  canEditAddress && (
                    <IconButton
                      icon="location-outline"
                      color="primary"
                      label={t('stops.addLocationFor', { name: getStopName(t, stop) })}
                      onPress={() => onAddLocation(stop)}
                    />
                  )
                }
                onPress={() => onPressStop(stop)}
              />
            ))}
          </ListCard>
        </View>
      ))}
    </View>
  );
}
