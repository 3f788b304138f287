import { getCoordinates } from './geography';
import type { Address } from './records';

export type MapsApp = 'google' | 'yandex' | 'apple';

export type Destination = Pick<Address, 'text' | 'neighbourhood' | 'lat' | 'lng' | 'isApproximate'>;

/** An approximate point is not the door, so the maps app searches for the address text instead. */
export function buildNavigationUrl(mapsApp: MapsApp, destination: Destination): string {
  const coordinates = destination.isApproximate ? null : getCoordinates(destination);
  const query = coordinates
    ? `${coordinates.lat},${coordinates.lng}`
    : encodeURIComponent([destination.text, destination.neighbourhood].filter(Boolean).join(', '));
  switch (mapsApp) {
    case 'google':
      return `https://www.google.com/maps/dir/?api=1&destination=${query}`;
    case 'apple':
      return `maps://?daddr=${query}`;
    case 'yandex':
      return coordinates
        ? `yandexnavi://build_route_on_map?lat_to=${coordinates.lat}&lon_to=${coordinates.lng}`
        : `yandexnavi://map_search?text=${query}`;
  }
}
