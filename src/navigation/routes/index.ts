import type { RouteDefinition } from '../routeDefinition';
import { accountRoutes } from './account';
import { accountingRoutes } from './accounting';
import { authRoutes } from './auth';
import { customerDataRoutes } from './customerData';
import { customerRoutes } from './customers';
import { mediaRoutes } from './media';
import { messagingRoutes } from './messaging';
import { orderRoutes } from './orders';
import { plantRoutes } from './plant';
import { printingRoutes } from './printing';
import { routePlanningRoutes } from './routes';
import { settingsRoutes } from './settings';
import { syncRoutes } from './sync';

const ROUTES: RouteDefinition[] = [
  // One list for each feature.
  ...authRoutes,
  ...orderRoutes,
  ...customerRoutes,
  ...customerDataRoutes,
  ...mediaRoutes,
  ...plantRoutes,
  ...messagingRoutes,
  ...printingRoutes,
  ...routePlanningRoutes,
  ...accountingRoutes,
  ...settingsRoutes,
  ...accountRoutes,
  ...syncRoutes,
];

export const TAB_ROUTES = ROUTES.filter((route) => route.kind === 'tab');
export const STACK_ROUTES = ROUTES.filter((route) => route.kind !== 'tab');
