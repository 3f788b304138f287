import {
  calculateNeighbourhoodCentres,
  describeSavedAddress,
  listSavedAddresses,
  matchesAddressQuery,
  parseAddressTerms,
  type NeighbourhoodCentre,
  type SavedAddress,
} from '../domain/savedAddresses';
import { listRecordsById } from './recordQueries';
import { joinConditions, type SqlConnection } from './sql';

const MAX_ADDRESSES_PER_CENTRE = 25;
const MAX_MATCHING_CUSTOMER_COUNT = 8;
const MAX_TERM_COUNT = 20;

/** The neighbourhoods with the most addresses come first. */
export async function listNeighbourhoodCentres(connection: SqlConnection): Promise<NeighbourhoodCentre[]> {
  const addresses = await connection.getAllAsync<Pick<SavedAddress, 'neighbourhood' | 'lat' | 'lng'>>(
    `SELECT neighbourhood, lat, lng
     FROM (SELECT neighbourhood AS name, count(*) AS address_count FROM customer_index GROUP BY neighbourhood)
     CROSS JOIN customer_index
       ON customer_index.rowid IN (SELECT rowid FROM customer_index WHERE neighbourhood = name LIMIT ?)
     ORDER BY address_count DESC`,
    [MAX_ADDRESSES_PER_CENTRE],
  );
  return calculateNeighbourhoodCentres(addresses);
}

export async function searchSavedAddresses(
  connection: SqlConnection,
  query: string,
): Promise<SavedAddress[]> {
  const terms = parseAddressTerms(query).slice(0, MAX_TERM_COUNT);
  if (terms.length === 0) return [];
  const condition = joinConditions(
    'AND',
    terms.map((term) => ({ sql: 'instr(address_search_text, ?)', parameters: [term] })),
  );
  const rows = await connection.getAllAsync<{ id: string }>(
    `SELECT id FROM customer_index WHERE is_listed AND ${condition.sql} LIMIT ?`,
    [...condition.parameters, MAX_MATCHING_CUSTOMER_COUNT],
  );
  const customers = await listRecordsById(
    connection,
    'customers',
    rows.map(({ id }) => id),
  );
  return customers
    .flatMap(listSavedAddresses)
    .filter((address) => matchesAddressQuery(describeSavedAddress(address), query));
}
