import { RoutesScreen } from '../../../src/screens/routes/RoutesScreen';
import { renderScreen, type RenderScreenOptions } from '../../support/renderScreen';
import {
  buildDelivery,
  buildPickup,
  buildRoute,
  buildVisitRecords,
  type TestVisit,
} from '../../support/routes';

export const pickup = buildPickup('Ayşe', 41.01, {}, { directions: 'Above the pharmacy' });
export const delivery = buildDelivery('Murat', 41.02, { stage: 'distribution' });
export const unplacedPickup = buildPickup('Sevgi', null);

export function renderDriving(visits: TestVisit[], options: RenderScreenOptions = {}) {
  return renderScreen(RoutesScreen, {
    role: 'field',
    records: buildVisitRecords(visits, buildRoute(visits)),
    ...options,
  });
}

export const listMutationTypes = (server) => server.mutations.map((mutation) => mutation.type);
