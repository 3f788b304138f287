import { StackActions, useNavigation } from '@react-navigation/native';

import { useToast } from '../../components';
import type { MutationDraft } from '../../domain/mutations/applyMutation';
import { buildStartMutations, listPendingDeliveries } from '../../domain/routes/routeMutations';
import type { RouteEntry, Stop } from '../../domain/routes/stops';
import { useListRoutesQuery } from '../../store/routes/routeEndpoints';
import { useCurrentUser, useToday } from '../../store/session/sessionHooks';
import { useSaveMutations } from '../../store/sync/syncHooks';

interface RouteCommands {
  /** Resolves with whether the mutations were saved. A failure is shown in a toast. */
  trySave: (mutations: MutationDraft[]) => Promise<boolean>;
  /** Saves `createMutations` like `trySave`, then opens the load check of a route with deliveries, or starts any other. */
  beginRoute: (routeId: string, stops: Stop[], createMutations?: MutationDraft[]) => Promise<boolean>;
  showRoutesTab: () => void;
}

export function useRouteCommands(): RouteCommands {
  const navigation = useNavigation();
  const { showError } = useToast();
  const save = useSaveMutations();

  async function trySave(mutations: MutationDraft[]): Promise<boolean> {
    try {
      await save(mutations);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  const showRoutesTab = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Routes' }));

  async function beginRoute(
    routeId: string,
    stops: Stop[],
    createMutations: MutationDraft[] = [],
  ): Promise<boolean> {
    const needsLoadCheck = listPendingDeliveries(stops).length > 0;
    const mutations = [...createMutations, ...(needsLoadCheck ? [] : buildStartMutations(routeId, stops))];
    if (mutations.length > 0 && !(await trySave(mutations))) return false;
    if (needsLoadCheck) navigation.navigate('LoadCheck', { routeId });
    else showRoutesTab();
    return true;
  }

  return { trySave, beginRoute, showRoutesTab };
}

/** The route that the signed-in user is driving. A user drives one route at a time. */
export function useOwnRunningRoute(): RouteEntry | undefined {
  const user = useCurrentUser();
  const { data: entries } = useListRoutesQuery(useToday());
  return entries?.find(({ route }) => route.state === 'running' && route.driverId === user.id);
}
