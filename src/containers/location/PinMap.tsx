import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components';
import type { AddressLocation, Coordinates } from '../../domain/geography';
import { calculateBounds } from '../../domain/mapViewport';
import type { NeighbourhoodCentre } from '../../domain/savedAddresses';
import { buildMapMarker } from './buildMapMarker';
import { SceneMap, useHasStreetMap } from './SceneMap';

const TURKEY_CORNERS = [
  { lat: 36, lng: 26 },
  { lat: 42, lng: 45 },
];
const MAX_REFERENCE_COUNT = 40;

interface PinMapProps {
  value: Coordinates | null;
  onChange: (location: AddressLocation) => void;
  /** The map opens on these points. */
  initialPoints: Coordinates[];
  centres: NeighbourhoodCentre[];
  plant: Coordinates | null;
}

export function PinMap({ value, onChange, initialPoints, centres, plant }: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const hasStreetMap = useHasStreetMap();
  // Fixed at mount, so that the view does not jump after each tap.
  const [bounds] = useState(() => calculateBounds(initialPoints.length > 0 ? initialPoints : TURKEY_CORNERS));

  const referenceCentres = hasStreetMap ? [] : centres.slice(0, MAX_REFERENCE_COUNT);
  const markers = [
    ...referenceCentres.map((centre) =>
      buildMapMarker(`centre ${centre.name}`, centre, { variant: 'reference', size: 12 }),
    ),
    plant && buildMapMarker('plant', plant, { variant: 'plant', size: 26 }),
    value && buildMapMarker('pin', value, { variant: 'pin', size: 34 }),
  ].filter((marker) => marker !== null);

  return (
    <View className="gap-1.5">
      <SceneMap
        accessibilityLabel={t('locations.pinMap')}
        bounds={bounds}
        markers={markers}
        lines={[]}
        captions={referenceCentres}
        zoomTarget={value}
        onPick={onChange}
        className="h-56 rounded-field"
      />
      <Text variant="small" color="muted">
        {t(hasStreetMap ? 'locations.pinHint' : 'locations.pinHintWithoutStreets')}
      </Text>
    </View>
  );
}
