import {
  calculateNeighbourhoodCentres,
  findNeighbourhoodCentre,
  matchesAddressQuery,
} from '../../src/domain/savedAddresses';

describe('neighbourhood centres', () => {
  const centres = calculateNeighbourhoodCentres([
    { neighbourhood: 'Caferağa', lat: 40.5, lng: 29 },
    { neighbourhood: 'CAFERAGA MAH.', lat: 41, lng: 29.5 },
    { neighbourhood: 'Göztepe', lat: 42, lng: 30 },
    { neighbourhood: '', lat: 43, lng: 31 },
  ]);

  it('joins the spellings of one neighbourhood', () => {
    expect(findNeighbourhoodCentre(centres, 'cafer ağa mahallesi')).toEqual({
      name: 'Caferağa',
      lat: 40.75,
      lng: 29.25,
    });
  });

  it('has no centre for addresses without a neighbourhood', () => {
    expect(findNeighbourhoodCentre(centres, '')).toBeNull();
  });
});

describe('matchesAddressQuery', () => {
  it.each(['moda cd', 'MODA CADDESİ No: 14', '14/3 mod', 'moda cad.'])('matches %j', (query) => {
    expect(matchesAddressQuery('Moda Cd. 14/3', query)).toBe(true);
  });

  it('does not match another house number', () => {
    expect(matchesAddressQuery('Moda Cd. 14/3', 'moda 4')).toBe(false);
  });
});
