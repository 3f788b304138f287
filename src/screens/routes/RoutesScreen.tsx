import type { ReactNode } from 'react';

import { DrivingView } from './driving/DrivingView';
import { RoutePlanner } from './planning/RoutePlanner';
import { useOwnRunningRoute } from './useRouteCommands';

export function RoutesScreen(): ReactNode {
  const runningRoute = useOwnRunningRoute();
  return runningRoute ? <DrivingView entry={runningRoute} /> : <RoutePlanner />;
}
