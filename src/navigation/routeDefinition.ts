import type { ComponentType } from 'react';

import { hasPermission, type Permission } from '../domain/permissions';
import type { Role } from '../domain/records';
import type { AppStackParamList, TabParamList } from '../types/navigation';

interface BaseRoute {
  component: ComponentType;
  /** The URL under /app/, such as "orders/:orderId". Other parameters go in the query. */
  path: string;
  /** The route exists only for roles with at least one of these. Omit it to admit every role. */
  permissions?: Permission[];
}

export interface TabRouteDefinition extends BaseRoute {
  kind: 'tab';
  name: keyof TabParamList;
}

export interface StackRouteDefinition extends BaseRoute {
  kind: 'signedIn' | 'signedOut';
  name: keyof AppStackParamList;
}

export type RouteDefinition = TabRouteDefinition | StackRouteDefinition;

export function isRouteAllowed({ permissions }: RouteDefinition, role: Role): boolean {
  return permissions?.some((permission) => hasPermission(role, permission)) ?? true;
}
