import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow, FieldFrame, FilterChip, Notice, TextField, useAsyncPress } from '../components';
import {
  calculateDistanceM,
  formatCoordinates,
  getCoordinates,
  type AddressLocation,
} from '../domain/geography';
import { parseMapLink } from '../domain/mapLinks';
import { findNeighbourhoodCentre } from '../domain/savedAddresses';
import { useFormat } from '../i18n';
import { formatDistance } from '../i18n/distances';
import { useListNeighbourhoodCentresQuery } from '../store/routes/addressEndpoints';
import { useBusiness } from '../store/session/sessionHooks';
import { PinMap } from './location/PinMap';
import { PositionNotice } from './location/PositionNotice';
import { useHasStreetMap } from './location/SceneMap';
import { usePosition } from './location/usePosition';

const PARTIAL_COORDINATES_PATTERN = /^[\d\s.,-]*$/;

interface LocationFieldProps {
  value: AddressLocation | null;
  onChange: (location: AddressLocation | null) => void;
  /** The address's neighbourhood, whose centre is offered while there is no `value`. */
  neighbourhood?: string;
}

function LinkInput({ onChange }: Pick<LocationFieldProps, 'onChange'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isEditing, setIsEditing] = useState(true);
  const { error } = parseMapLink(text);
  const isUnfinished = !text.trim() || (isEditing && PARTIAL_COORDINATES_PATTERN.test(text));

  function handleChangeText(newText: string): void {
    setText(newText);
    setIsEditing(true);
    const { location } = parseMapLink(newText);
    if (location) onChange(location);
  }

  return (
    <TextField
      label={t('locations.link')}
      placeholder="40.9869, 29.0259"
      value={text}
      error={error && !isUnfinished ? t(`locations.linkErrors.${error}`) : undefined}
      onChangeText={handleChangeText}
      onBlur={() => setIsEditing(false)}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

/** Sets an address's coordinates from the device's position, a pin, a pasted link or the neighbourhood's centre. */
export function LocationField({ value, onChange, neighbourhood = '' }: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const plant = getCoordinates(useBusiness());
  const hasStreetMap = useHasStreetMap();
  const { data: centres = [] } = useListNeighbourhoodCentresQuery(undefined);
  const { readPosition, failure } = usePosition();
  const [method, setMethod] = useState<'pin' | 'link' | null>(null);

  const positionPress = useAsyncPress(async () => {
    setMethod(null);
    const position = await readPosition();
    if (position) onChange(position);
  });

  const centre = findNeighbourhoodCentre(centres, neighbourhood);
  const knownPoints = [plant, ...centres].filter((point) => point !== null);
  const nearestPoint = value ?? centre;
  // The distance makes swapped or mistyped coordinates obvious.
  const plantDistanceM = value && plant ? calculateDistanceM(plant, value) : 0;

  return (
    <FieldFrame label={t('locations.label')}>
      <View className="gap-2">
        {value && (
          <Notice
            tone={value.isApproximate ? 'warning' : 'success'}
            icon="location"
            title={t(value.isApproximate ? 'locations.approximate' : 'locations.exact')}
            message={
              plantDistanceM > 0
                ? t('locations.distanceFromPlant', { distance: formatDistance(plantDistanceM, language) })
                : formatCoordinates(value)
            }
            action={{ label: t('common.remove'), onPress: () => onChange(null) }}
          />
        )}
        <ChipRow wraps>
          <FilterChip
            variant="tint"
            icon="locate"
            label={t(positionPress.isPending ? 'locations.findingPosition' : 'locations.useMyPosition')}
            onPress={positionPress.handlePress}
          />
          {(hasStreetMap || knownPoints.length > 0) && (
            <FilterChip
              icon="map-outline"
              label={t('locations.pin')}
              isSelected={method === 'pin'}
              onPress={() => setMethod('pin')}
            />
          )}
          <FilterChip
            icon="link-outline"
            label={t('locations.pasteLink')}
            isSelected={method === 'link'}
            onPress={() => setMethod('link')}
          />
          {!value && centre && (
            <FilterChip
              icon="radio-button-on-outline"
              label={t('locations.useCentre', { neighbourhood: centre.name })}
              onPress={() => onChange({ lat: centre.lat, lng: centre.lng, isApproximate: true })}
            />
          )}
        </ChipRow>
        {!method && <PositionNotice failure={failure} />}
        {method === 'link' && <LinkInput onChange={onChange} />}
        {method === 'pin' && (
          <PinMap
            value={value}
            onChange={onChange}
            initialPoints={
              hasStreetMap && nearestPoint ? [nearestPoint] : [...knownPoints, ...(value ? [value] : [])]
            }
            centres={centres}
            plant={plant}
          />
        )}
      </View>
    </FieldFrame>
  );
}
