import { DeleteBusinessScreen } from '../../screens/account/DeleteBusinessScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { PlanScreen } from '../../screens/plan/PlanScreen';
import { SetupScreen } from '../../screens/setup/SetupScreen';
import { StaffScreen } from '../../screens/staff/StaffScreen';
import type { RouteDefinition, StackRouteDefinition } from '../routeDefinition';

const FOR_ADMINISTRATORS: Pick<StackRouteDefinition, 'kind' | 'permissions'> = {
  kind: 'signedIn',
  permissions: ['manageBusiness'],
};

export const accountRoutes: RouteDefinition[] = [
  { kind: 'signedIn', name: 'Profile', path: 'settings/profile', component: ProfileScreen },
  { ...FOR_ADMINISTRATORS, name: 'Staff', path: 'settings/staff', component: StaffScreen },
  { ...FOR_ADMINISTRATORS, name: 'Plan', path: 'settings/plan', component: PlanScreen },
  { ...FOR_ADMINISTRATORS, name: 'Setup', path: 'settings/setup', component: SetupScreen },
  { ...FOR_ADMINISTRATORS, name: 'DeleteBusiness', path: 'settings/delete', component: DeleteBusinessScreen },
];
