import {
  calculateNeighbourhoodCentres,
  matchesAddressQuery,
  splitWords,
  type NeighbourhoodCentre,
  type SavedAddress,
} from '../domain/savedAddresses';
import type { SqlConnection } from './sql';

const MAX_ADDRESSES_PER_CENTRE = 25;
const MAX_MATCH_COUNT = 8;

// Approximate addresses are left out, or a guessed centre would confirm itself.
const SAVED_ADDRESSES_SQL = `
  SELECT address.value ->> 'id' AS id,
    coalesce(visible_json, server_json) ->> 'name' AS customerName,
    address.value ->> 'text' AS text,
    address.value ->> 'neighbourhood' AS neighbourhood,
    address.value ->> 'lat' AS lat,
    address.value ->> 'lng' AS lng
  FROM records, json_each(coalesce(visible_json, server_json), '$.addresses') AS address
  WHERE collection = 'customers' AND lat IS NOT NULL
    AND NOT address.value ->> 'isApproximate' AND NOT address.value ->> 'archived'`;

export async function listNeighbourhoodCentres(connection: SqlConnection): Promise<NeighbourhoodCentre[]> {
  const addresses = await connection.getAllAsync<Pick<SavedAddress, 'neighbourhood' | 'lat' | 'lng'>>(
    `SELECT neighbourhood, lat, lng
     FROM (SELECT neighbourhood, lat, lng, row_number() OVER (PARTITION BY neighbourhood) AS rank
           FROM (${SAVED_ADDRESSES_SQL}))
     WHERE rank <= ? ORDER BY rank DESC`,
    [MAX_ADDRESSES_PER_CENTRE],
  );
  return calculateNeighbourhoodCentres(addresses);
}

export async function searchSavedAddresses(
  connection: SqlConnection,
  query: string,
): Promise<SavedAddress[]> {
  const [firstWord] = splitWords(query);
  if (!firstWord) return [];
  // LIKE folds only ASCII, so it narrows the rows with a wildcard for each letter that has a Turkish form.
  const pattern = `%${firstWord.replace(/[acgiosu%]/g, '_')}%`;
  const addresses = await connection.getAllAsync<SavedAddress>(
    `SELECT * FROM (${SAVED_ADDRESSES_SQL}) WHERE customerName || ' ' || text || ' ' || neighbourhood LIKE ?`,
    [pattern],
  );
  const matches: SavedAddress[] = [];
  for (const address of addresses) {
    if (matchesAddressQuery(`${address.customerName} ${address.text} ${address.neighbourhood}`, query))
      matches.push(address);
    if (matches.length === MAX_MATCH_COUNT) break;
  }
  return matches;
}
