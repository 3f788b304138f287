import { fireEvent, screen } from '@testing-library/react-native';

import { LocationField } from '../../src/containers/LocationField';
import { fillField, listButtonNames, pressControl } from '../support/interactions';
import { renderScreen, type RenderScreenOptions } from '../support/renderScreen';
import { buildPickup, buildPositionDependency, buildVisitRecords, PLANT } from '../support/routes';

async function renderField(options: RenderScreenOptions = {}) {
  const onChange = jest.fn();
  await renderScreen(
    () => <LocationField value={null} onChange={onChange} neighbourhood="moda mah." />,
    options,
  );
  return onChange;
}

it.each([
  [10, false],
  [800, true],
])('takes a position with an accuracy of %d m as approximate=%s', async (accuracyM, isApproximate) => {
  const onChange = await renderField({ dependencies: buildPositionDependency(41.02, accuracyM) });

  await pressControl('Use my position');

  expect(onChange).toHaveBeenCalledWith({ lat: 41.02, lng: 29, isApproximate });
});

it('points to the settings when location is denied', async () => {
  await renderField();

  await pressControl('Use my position');

  expect(listButtonNames(['Open settings'])).toEqual(['Open settings']);
});

it('reads a pasted link', async () => {
  const onChange = await renderField();

  await pressControl('Paste a link', 'radio');
  await fillField('Maps link or coordinates', 'https://maps.google.com/?q=41.0082,28.9784');

  expect(onChange).toHaveBeenCalledWith({ lat: 41.0082, lng: 28.9784, isApproximate: false });
});

it('says why a short link cannot be used', async () => {
  await renderField();

  await pressControl('Paste a link', 'radio');
  await fillField('Maps link or coordinates', 'https://maps.app.goo.gl/AbCdEfGh');

  expect(screen.getByText(/A short link holds no coordinates/)).toBeOnTheScreen();
});

it("offers the centre of the neighbourhood's exact addresses", async () => {
  const visits = [
    buildPickup('A', 41),
    buildPickup('B', 41.5),
    buildPickup('C', 45, {}, { isApproximate: true }),
  ];
  const onChange = await renderField({ records: buildVisitRecords(visits) });

  await pressControl('Centre of Moda (approximate)');

  expect(onChange).toHaveBeenCalledWith({ lat: 41.25, lng: 29, isApproximate: true });
});

it.each([
  ['without a Mapbox token', {}],
  ['offline', { isOffline: true, dependencies: { mapboxAccessToken: 'pk.test' } }],
])('takes an approximate pin on the plot %s', async (_name, options) => {
  const onChange = await renderField({ business: PLANT, ...options });

  await pressControl('Pin on the map', 'radio');
  fireEvent(screen.getByTestId('map-plot'), 'responderRelease', {
    nativeEvent: { locationX: 160, locationY: 120 },
  });

  expect(onChange).toHaveBeenCalledWith({
    lat: expect.closeTo(41),
    lng: expect.closeTo(29),
    isApproximate: true,
  });
});
