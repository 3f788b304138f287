import { calculateCentre, getCoordinates, type Coordinates } from './geography';
import type { Customer } from './records';
import { foldText } from './search';

/** A customer's address with exact coordinates. */
export interface SavedAddress extends Coordinates {
  customerName: string;
  text: string;
  neighbourhood: string;
}

export interface NeighbourhoodCentre extends Coordinates {
  name: string;
}

function splitWords(text: string): string[] {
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

const ABBREVIATIONS = new Map(Object.entries({
  cad: 'cd', cadde: 'cd', caddesi: 'cd',
  sok: 'sk', sokak: 'sk', sokagi: 'sk',
  mah: 'mh', mahalle: 'mh', mahallesi: 'mh',
  bul: 'blv', bulv: 'blv', bulvar: 'blv', bulvari: 'blv',
})); // prettier-ignore

/** Puts a space before each word and its abbreviation, so that a term matches only the start of a word. */
export function buildAddressSearchText(text: string): string {
  return splitWords(text)
    .map((word) => (ABBREVIATIONS.has(word) ? ` ${word} ${ABBREVIATIONS.get(word)}` : ` ${word}`))
    .join('');
}

/** Returns the substrings that an address's search text must all contain to match `query`. */
export function parseAddressTerms(query: string): string[] {
  return splitWords(query)
    .filter((word) => word !== 'no')
    .map((word) => ` ${ABBREVIATIONS.get(word) ?? word}`);
}

export function matchesAddressQuery(addressText: string, query: string): boolean {
  const searchText = buildAddressSearchText(addressText);
  return parseAddressTerms(query).every((term) => searchText.includes(term));
}

/** Leaves out approximate addresses, or a guessed centre would confirm itself. */
export function listSavedAddresses({ name, addresses }: Customer): SavedAddress[] {
  return addresses.flatMap(({ text, neighbourhood, isApproximate, archived, ...address }) => {
    const coordinates = getCoordinates(address);
    return coordinates && !isApproximate && !archived
      ? [{ ...coordinates, customerName: name, text, neighbourhood }]
      : [];
  });
}

export function describeSavedAddress({ customerName, text, neighbourhood }: SavedAddress): string {
  return `${customerName} ${text} ${neighbourhood}`;
}
