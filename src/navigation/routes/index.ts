import type { RouteDefinition } from '../routeDefinition';
import { authRoutes } from './auth';
import { settingsRoutes } from './settings';

const ROUTES: RouteDefinition[] = [
  // One list for each feature.
  ...authRoutes,
  ...settingsRoutes,
];

export const TAB_ROUTES = ROUTES.filter((route) => route.kind === 'tab');
export const STACK_ROUTES = ROUTES.filter((route) => route.kind !== 'tab');
