import fc from 'fast-check';

import { formatCoordinates } from '../../src/domain/geography';
import { parseMapLink } from '../../src/domain/mapLinks';
import mapLinkCases from '../cases/map_links.json';

const EXACT_LOCATION = { lat: 41.0082, lng: 28.9784, isApproximate: false };

describe('parseMapLink', () => {
  it.each(mapLinkCases)('reads the common case $input', ({ input, expected }) => {
    expect(parseMapLink(input).location ?? null).toEqual(expected && { ...expected, isApproximate: false });
  });

  it.each([
    '41,0082, 28,9784',
    '41,0082 28,9784',
    '41.0082,28.9784',
    ' (41.0082; 28.9784)\n',
    '41,00820° K, 28,97840° D',
    '41°00\'29.52"N 28°58\'42.24"E',
    '41°00\'29,52"K 28°58\'42,24"D',
    'Evimin konumu: https://maps.google.com/?q=41.0082,28.9784 kapı yeşil',
    'geo:0,0?q=41.0082,28.9784(Ev)',
    'https://www.google.com/maps/search/41.0082,+28.9784?entry=tts',
    'https://www.google.com/maps/dir/?api=1&origin=40.1,29.1&destination=41.0082%2C28.9784',
    'https://www.google.com/maps/place/X/@41.1,28.1,17z/data=!8m2!3d40.5!4d29.5!3m5!8m2!3d41.0082!4d28.9784',
    'https://maps.apple.com/place?address=Moda%20Cd.&coordinate=41.0082,28.9784',
    'https://yandex.com.tr/maps/?pt=28.9784,41.0082&z=17',
    'https://yandex.com.tr/harita/?ll=28.9%2C41.1&rtext=40.9%2C29.1~41.0082%2C28.9784',
    'https://waze.com/ul?ll=41.0082%2C28.9784&navigate=yes',
    'https://www.openstreetmap.org/?mlat=41.0082&mlon=28.9784#map=17/41.1/28.1',
  ])('reads %j', (text) => {
    expect(parseMapLink(text)).toEqual({ location: EXACT_LOCATION });
  });

  it.each([
    'https://www.google.com/maps/@41.0082,28.9784,17z',
    'https://yandex.com.tr/harita/?ll=28.9784%2C41.0082&z=16',
  ])('marks the view centre of %s as approximate', (text) => {
    expect(parseMapLink(text)).toEqual({ location: { ...EXACT_LOCATION, isApproximate: true } });
  });

  it.each([
    ['https://maps.app.goo.gl/AbCdEfGh', 'shortLink'],
    ['https://yandex.com.tr/harita/-/CDabcXYZ', 'shortLink'],
    ['Moda Cd. 14, 3', 'noCoordinates'],
    ['14, 3', 'noCoordinates'],
    ['https://maps.google.com/?q=14,3%20Moda%20Cd', 'noCoordinates'],
    ['https://maps.google.com/?q=Moda%2', 'noCoordinates'],
    ['', 'noCoordinates'],
    ['0, 0', 'invalidCoordinates'],
    ['91.5, 28.9', 'invalidCoordinates'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseMapLink(text)).toEqual({ error });
  });

  it('reads back formatted coordinates', () => {
    const degrees = (max: number) => fc.integer({ min: 1, max: max * 1e5 }).map((value) => value / 1e5);
    fc.assert(
      fc.property(degrees(90), degrees(180), fc.constantFrom(1, -1), (lat, lng, sign) => {
        const coordinates = { lat: lat * sign, lng: lng * sign };
        expect(parseMapLink(formatCoordinates(coordinates)).location).toMatchObject(coordinates);
      }),
      { seed: 1 },
    );
  });
});
