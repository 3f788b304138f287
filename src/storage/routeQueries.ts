import type { LocalDate } from '../domain/dates';
import type { Route } from '../domain/routes/route';
import { listRouteStops, type RouteEntry, type Visit } from '../domain/routes/stops';
import { selectOrders } from './orderQueries';
import { listRecordsById } from './recordQueries';
import { IN_JSON_ARRAY, type SqlConnection } from './sql';

async function loadRouteEntries(connection: SqlConnection, routeIds: string[]): Promise<RouteEntry[]> {
  const routes: Route[] = await listRecordsById(connection, 'routes', routeIds);
  const visits = await selectOrders(connection, {
    sql: `id ${IN_JSON_ARRAY}`,
    parameters: [JSON.stringify(routes.flatMap((route) => route.stopOrderIds))],
  });
  const visitsByOrderId = new Map(visits.map((visit) => [visit.order.id, visit]));
  return routes.map((route) => ({ route, stops: listRouteStops(route, visitsByOrderId) }));
}

/** Returns the running routes, then the saved ones, then those that were finished `today`. */
export async function listRoutes(connection: SqlConnection, today: LocalDate): Promise<RouteEntry[]> {
  const rows = await connection.getAllAsync<{ id: string }>(
    `SELECT id FROM route_index WHERE state <> 'done' OR (date >= ? AND was_started)
     ORDER BY state <> 'running', state <> 'draft', date, trip_number, id`,
    [today],
  );
  const routeIds = rows.map(({ id }) => id);
  const entries = await loadRouteEntries(connection, routeIds);
  return entries.sort((left, right) => routeIds.indexOf(left.route.id) - routeIds.indexOf(right.route.id));
}

export async function getRoute(connection: SqlConnection, routeId: string): Promise<RouteEntry | null> {
  const [entry] = await loadRouteEntries(connection, [routeId]);
  return entry ?? null;
}

/** Returns the orders that wait for a pickup or a delivery, oldest first. */
export async function listVisits(connection: SqlConnection): Promise<Visit[]> {
  const visits = await selectOrders(connection, {
    sql: `id IN (
      SELECT id FROM order_index WHERE stage IN ('pickup', 'distribution') OR (stage = 'washing' AND is_ready)
      UNION SELECT id FROM order_index WHERE is_to_return)`,
    parameters: [],
  });
  return visits.reverse();
}
