import { setAccessToken } from '@rnmapbox/maps';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { MapboxMap } from '../../src/platform/map/MapboxMap';

jest.mock('@rnmapbox/maps', () => ({
  ...Object.fromEntries(
    ['Camera', 'LineLayer', 'MapView', 'MarkerView', 'ShapeSource'].map((name) => [name, name]),
  ),
  setAccessToken: jest.fn(async () => 'pk.test'),
}));

const SOUTH_WEST = { lat: 40.9, lng: 29 };
const NORTH_EAST = { lat: 41, lng: 29.1 };

function renderMap() {
  const handlers = { onPress: jest.fn(), onLoadError: jest.fn() };
  render(
    <MapboxMap
      accessToken="pk.test"
      bounds={{ southWest: SOUTH_WEST, northEast: NORTH_EAST }}
      markers={[{ id: 'stop', coordinates: NORTH_EAST, size: 28, element: <Text>1</Text> }]}
      lines={[
        { color: 'grey', points: [SOUTH_WEST] },
        { color: 'blue', points: [SOUTH_WEST, NORTH_EAST] },
      ]}
      {...handlers}
    />,
  );
  return handlers;
}

const getProps = (type) => screen.UNSAFE_getByType(type).props;

it('hands Mapbox every point with the longitude first, and no line of one point', async () => {
  renderMap();
  await screen.findByText('1');

  expect(getProps('MarkerView').coordinate).toEqual([29.1, 41]);
  expect(getProps('Camera').bounds).toEqual({ sw: [29, 40.9], ne: [29.1, 41] });
  expect(getProps('ShapeSource').shape.features.map(({ geometry }) => geometry.coordinates)).toEqual([
    [
      [29, 40.9],
      [29.1, 41],
    ],
  ]);
});

it('reads a tapped point with the longitude first', async () => {
  const { onPress } = renderMap();

  fireEvent(await screen.findByText('1'), 'press', { geometry: { coordinates: [29.05, 40.95] } });

  expect(onPress).toHaveBeenCalledWith({ lat: 40.95, lng: 29.05 });
});

it('reports that the SDK refused the token', async () => {
  jest.mocked(setAccessToken).mockRejectedValueOnce(new Error('refused'));

  const { onLoadError } = renderMap();

  await waitFor(() => expect(onLoadError).toHaveBeenCalled());
});
