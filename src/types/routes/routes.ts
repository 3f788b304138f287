export {};

declare module '../navigation' {
  interface TabParams {
    Routes: undefined;
  }

  interface StackParams {
    RoutePlan: undefined;
    RouteDetail: { routeId: string };
    LoadCheck: { routeId: string };
  }
}
