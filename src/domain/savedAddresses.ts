import { calculateCentre, type Coordinates } from './geography';
import { foldText } from './search';

/** A customer's address with exact coordinates. */
export interface SavedAddress extends Coordinates {
  id: string;
  customerName: string;
  text: string;
  neighbourhood: string;
}

export interface NeighbourhoodCentre extends Coordinates {
  name: string;
}

export function splitWords(text: string): string[] {
  return foldText(text)
    .split(/[\s.,:/-]+/)
    .filter(Boolean);
}

/** Gives "Caferağa Mah.", "CAFERAGA MAHALLESİ" and "cafer ağa" one key. */
export function getNeighbourhoodKey(neighbourhood: string): string {
  return splitWords(neighbourhood)
    .filter((word) => !/^(mh|mah|mahalle|mahallesi)$/.test(word))
    .join('');
}

/** Keeps the order of first appearance. Each group is named by the spelling of its first member. */
export function groupByNeighbourhood<T>(
  members: readonly T[],
  getNeighbourhood: (member: T) => string,
): { key: string; name: string; members: T[] }[] {
  const groups = new Map<string, { key: string; name: string; members: T[] }>();
  for (const member of members) {
    const name = getNeighbourhood(member).trim();
    const key = getNeighbourhoodKey(name);
    const group = groups.get(key) ?? { key, name, members: [] };
    group.members.push(member);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function calculateNeighbourhoodCentres(
  addresses: readonly Pick<SavedAddress, 'neighbourhood' | 'lat' | 'lng'>[],
): NeighbourhoodCentre[] {
  return groupByNeighbourhood(addresses, (address) => address.neighbourhood).flatMap(
    ({ key, name, members }) => {
      const centre = calculateCentre(members);
      return key && centre ? [{ ...centre, name }] : [];
    },
  );
}

export function findNeighbourhoodCentre(
  centres: readonly NeighbourhoodCentre[],
  neighbourhood: string,
): NeighbourhoodCentre | null {
  const key = getNeighbourhoodKey(neighbourhood);
  return centres.find((centre) => getNeighbourhoodKey(centre.name) === key) ?? null;
}

const ABBREVIATIONS: Record<string, string> = {
  cad: 'cd', cadde: 'cd', caddesi: 'cd',
  sok: 'sk', sokak: 'sk', sokagi: 'sk',
  mah: 'mh', mahalle: 'mh', mahallesi: 'mh',
  bul: 'blv', bulv: 'blv', bulvar: 'blv', bulvari: 'blv',
}; // prettier-ignore

/** True when every word of `query` starts a word of `addressText`, or is another spelling of one. */
export function matchesAddressQuery(addressText: string, query: string): boolean {
  const words = splitWords(addressText).flatMap((word) => [word, ABBREVIATIONS[word] ?? word]);
  return splitWords(query)
    .filter((term) => term !== 'no')
    .every((term) => words.some((word) => word.startsWith(term) || word === ABBREVIATIONS[term]));
}
