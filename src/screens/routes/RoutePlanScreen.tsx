import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RoutePlanner } from './planning/RoutePlanner';

/** The planner for a user whose Routes tab shows the route that they are driving. */
export function RoutePlanScreen(): ReactNode {
  return <RoutePlanner onBack={useNavigation().goBack} />;
}
