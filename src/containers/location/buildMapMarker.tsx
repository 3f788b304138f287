import type { ComponentProps } from 'react';

import { MarkerDot } from '../../components/map/MarkerDot';
import type { Coordinates } from '../../domain/geography';
import type { MapMarker } from '../../platform/map/mapScene';

export function buildMapMarker(
  id: string,
  coordinates: Coordinates,
  dotProps: ComponentProps<typeof MarkerDot>,
): MapMarker {
  return { id, coordinates, size: dotProps.size, element: <MarkerDot {...dotProps} /> };
}
