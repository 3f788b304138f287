import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';
import { ListPlaceholder } from '../../containers/ListPlaceholder';
import type { RouteEntry } from '../../domain/routes/stops';
import { useGetRouteQuery } from '../../store/routes/routeEndpoints';
import { useRouteCommands } from './useRouteCommands';

interface RouteLoaderProps {
  routeId: string;
  children: (entry: RouteEntry) => ReactNode;
}

/** Shows the loading, error and not-found states of a screen about one route. */
export function RouteLoader({ routeId, children }: RouteLoaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showRoutesTab } = useRouteCommands();
  const query = useGetRouteQuery(routeId);
  if (query.currentData) return children(query.currentData);

  return (
    <Screen title={t('routes.titles.mixed')} onBack={navigation.goBack}>
      <ListPlaceholder query={query}>
        <EmptyState
          icon="navigate-outline"
          tone="neutral"
          title={t('routes.notFoundTitle')}
          message={t('routes.notFoundMessage')}
          action={{ label: t('routes.showRoutes'), onPress: showRoutesTab }}
        />
      </ListPlaceholder>
    </Screen>
  );
}
