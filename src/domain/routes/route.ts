import type { Schemas } from '../records';

export type Route = Schemas['Route'];
export type RouteStop = Schemas['RouteStop'];
export type RouteType = Schemas['RouteType'];
export type StopKind = Schemas['StopKind'];
export type StopStatus = Schemas['StopStatus'];

export const MAX_STOP_COUNT = 50;
