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
  /** Opens the load check of a route with deliveries, and starts any other. `saveMutations` create the route. */
  beginRoute: (routeId: string, stops: Stop[], saveMutations?: MutationDraft[]) => Promise<void>;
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
    saveMutations: MutationDraft[] = [],
  ): Promise<void> {
    if (listPendingDeliveries(stops).length === 0) {
      if (await trySave([...saveMutations, ...buildStartMutations(routeId, stops)])) showRoutesTab();
    } else if (saveMutations.length === 0 || (await trySave(saveMutations))) {
      navigation.navigate('LoadCheck', { routeId });
    }
  }

  return { trySave, beginRoute, showRoutesTab };
}

/** The route that the signed-in user is driving. A user drives one route at a time. */
export function useOwnRunningRoute(): RouteEntry | undefined {
  const user = useCurrentUser();
  const { data: entries } = useListRoutesQuery(useToday());
  return entries?.find(({ route }) => route.state === 'running' && route.driverId === user.id);
}
