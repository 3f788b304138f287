import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, IconTile, ListRow, Notice, TextField, useAsyncPress } from '../../../components';
import { PositionNotice } from '../../../containers/location/PositionNotice';
import { usePosition } from '../../../containers/location/usePosition';
import { useDebouncedValue } from '../../../containers/useDebouncedValue';
import { formatCoordinates, getCoordinates } from '../../../domain/geography';
import { parseMapLink } from '../../../domain/mapLinks';
import { getNeighbourhoodKey, matchesAddressQuery } from '../../../domain/savedAddresses';
import {
  useListNeighbourhoodCentresQuery,
  useSearchSavedAddressesQuery,
} from '../../../store/routes/addressEndpoints';
import { useBusiness } from '../../../store/session/sessionHooks';
import { joinDetails } from '../stops/routeText';
import type { StartPoint } from './usePlanChoices';

const SEARCH_DELAY_MS = 200;

type StartPointOption = StartPoint & { description?: string };

interface StartPointSheetProps {
  isVisible: boolean;
  onSelect: (startPoint: StartPoint) => void;
  onClose: () => void;
}

/** Without geocoding, `query` can name a link or coordinates, the plant, a saved address or a neighbourhood. */
function useStartPointOptions(query: string): { options: StartPointOption[]; isSearching: boolean } {
  const { t } = useTranslation();
  const business = useBusiness();
  const { data: centres = [] } = useListNeighbourhoodCentresQuery(undefined);
  const { data: addresses = [], isFetching } = useSearchSavedAddressesQuery(query);

  const { location } = parseMapLink(query);
  if (location) return { options: [{ ...location, label: formatCoordinates(location) }], isSearching: false };

  const plant = getCoordinates(business);
  const matchesPlant = matchesAddressQuery(
    `${t('startPoint.plant')} ${business.name} ${business.addressText}`,
    query,
  );
  const queryKey = getNeighbourhoodKey(query);
  const options = [
    ...(plant && matchesPlant
      ? [{ ...plant, label: t('startPoint.plant'), description: business.addressText }]
      : []),
    ...addresses.map(({ lat, lng, text, customerName, neighbourhood }) => ({
      lat,
      lng,
      label: text || customerName,
      description: joinDetails(customerName, neighbourhood),
    })),
    ...centres
      .filter(({ name }) => queryKey.includes(getNeighbourhoodKey(name)))
      .map(({ lat, lng, name }) => ({ lat, lng, label: t('locations.useCentre', { neighbourhood: name }) })),
  ];
  return { options, isSearching: isFetching };
}

function StartPointSearch({ onSelect }: Pick<StartPointSheetProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  const { readPosition, failure } = usePosition();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const { options, isSearching } = useStartPointOptions(query);
  const { error } = parseMapLink(query);

  const positionPress = useAsyncPress(async () => {
    const position = await readPosition();
    if (position) onSelect({ ...position, label: t('startPoint.myPosition') });
  });

  function handleSubmit(): void {
    const [option, ...otherOptions] = options;
    const isSettled = !!query && query === text.trim() && !isSearching;
    if (isSettled && option && otherOptions.length === 0) onSelect(option);
  }

  return (
    <>
      <TextField
        label={t('startPoint.search')}
        hint={t('startPoint.searchHint')}
        value={text}
        onChangeText={setText}
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={handleSubmit}
      />
      {!query && <PositionNotice failure={failure} />}
      {!!query && !isSearching && options.length === 0 && (
        <Notice
          tone="neutral"
          message={t(
            error && error !== 'noCoordinates' ? `locations.linkErrors.${error}` : 'startPoint.noMatch',
          )}
        />
      )}
      <View>
        {!query && (
          <ListRow
            leading={<IconTile icon="locate" tone="info" />}
            title={t(positionPress.isPending ? 'locations.findingPosition' : 'locations.useMyPosition')}
            onPress={positionPress.handlePress}
          />
        )}
        {options.map((option, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon="location-outline" />}
            title={option.label}
            subtitle={option.description}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </>
  );
}

export function StartPointSheet({ isVisible, onSelect, onClose }: StartPointSheetProps): ReactNode {
  const { t } = useTranslation();

  function handleSelect(startPoint: StartPoint): void {
    onSelect(startPoint);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={t('startPoint.title')} onClose={onClose}>
      <StartPointSearch onSelect={handleSelect} />
    </BottomSheet>
  );
}
