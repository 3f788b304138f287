import {
  calculateCentre,
  calculateDistanceM,
  calculatePathDistanceM,
  estimateDurationS,
} from '../../src/domain/geography';
import {
  calculateBounds,
  fitViewport,
  getScaleLengthM,
  projectCoordinates,
  unprojectPoint,
} from '../../src/domain/mapViewport';
import { buildNavigationUrl } from '../../src/domain/navigationLinks';

const ISTANBUL = { lat: 41.0082, lng: 28.9784 };
const ANKARA = { lat: 39.9334, lng: 32.8597 };

describe('distances', () => {
  it('measures the great circle', () => {
    expect(calculateDistanceM(ISTANBUL, ANKARA)).toBe(349_356);
  });

  it('leaves unknown points out of a path', () => {
    expect(calculatePathDistanceM([null, ISTANBUL, null, ANKARA, ISTANBUL])).toBe(698_712);
  });

  it('estimates the driving time and five minutes a stop', () => {
    expect(estimateDurationS(9000, 2)).toBe(2400);
  });

  it('keeps the centre near the majority when one point is misplaced', () => {
    expect(calculateCentre([ISTANBUL, ANKARA, { lat: 41.01, lng: 28.98 }])).toEqual({
      lat: 41.0082,
      lng: 28.98,
    });
  });
});

describe('map viewport', () => {
  const size = { width: 400, height: 240 };
  const southPoint = { lat: 41, lng: 29 };
  const northPoint = { lat: 41.1, lng: 29 };
  const viewport = fitViewport(calculateBounds([southPoint, northPoint]), size, 20);

  it('fits the points inside the padding, with north at the top', () => {
    expect(projectCoordinates(northPoint, viewport)).toEqual({
      x: expect.closeTo(200),
      y: expect.closeTo(20),
    });
  });

  it('draws one kilometre east as long as one kilometre north', () => {
    const eastPoint = unprojectPoint({ x: 300, y: 120 }, viewport);
    const topPoint = unprojectPoint({ x: 200, y: 20 }, viewport);

    expect(calculateDistanceM(viewport.centre, eastPoint)).toBe(5560);
    expect(calculateDistanceM(viewport.centre, topPoint)).toBe(5560);
  });

  it('centres identical points', () => {
    const singleViewport = fitViewport(calculateBounds([southPoint, southPoint]), size, 20);

    expect(projectCoordinates(southPoint, singleViewport)).toEqual({
      x: expect.closeTo(200),
      y: expect.closeTo(120),
    });
  });

  it('chooses a round scale length', () => {
    expect(getScaleLengthM(viewport, 80)).toBe(2000);
  });
});

describe('buildNavigationUrl', () => {
  const address = { text: 'Moda Cd. 14/3 & B', neighbourhood: 'Caferağa', ...ISTANBUL, isApproximate: false };
  const encodedText = 'Moda%20Cd.%2014%2F3%20%26%20B%2C%20Cafera%C4%9Fa';

  it.each([
    ['google', 'https://www.google.com/maps/dir/?api=1&destination=41.0082,28.9784'],
    ['apple', 'maps://?daddr=41.0082,28.9784'],
    ['yandex', 'yandexnavi://build_route_on_map?lat_to=41.0082&lon_to=28.9784'],
  ] as const)('hands coordinates to %s', (mapsApp, expected) => {
    expect(buildNavigationUrl(mapsApp, address)).toBe(expected);
  });

  it('hands over the text of an unplaced address', () => {
    expect(buildNavigationUrl('google', { ...address, lat: null, lng: null })).toBe(
      `https://www.google.com/maps/dir/?api=1&destination=${encodedText}`,
    );
  });

  it('hands over the text of an approximate address', () => {
    expect(buildNavigationUrl('yandex', { ...address, isApproximate: true })).toBe(
      `yandexnavi://map_search?text=${encodedText}`,
    );
  });
});
