import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, OptionSheet, useConfirm, type SheetAction } from '../../components';
import { useSheetTarget } from '../../containers/useSheetTarget';
import type { MapsApp } from '../../domain/navigationLinks';
import { buildStateMutation } from '../../domain/routes/routeMutations';
import { isStopPending, type RouteEntry } from '../../domain/routes/stops';
import { AVAILABLE_MAPS_APPS, loadMapsApp, saveMapsApp } from '../../platform/mapsApp';
import { useCanWrite } from '../../store/session/sessionHooks';
import { formatRouteTitle } from './stops/routeText';
import { useRouteCommands } from './useRouteCommands';

/** The header button with a route's rare actions. Renders nothing when there is none. */
export function RouteMenu({ entry: { route, stops } }: { entry: RouteEntry }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const canWrite = useCanWrite('editOrders');
  const { trySave, showRoutesTab } = useRouteCommands();
  const [isOpen, setIsOpen] = useState(false);
  const mapsAppSheet = useSheetTarget<MapsApp>();
  const endLabel = t(route.state === 'draft' ? 'routes.discard' : 'routes.end');

  async function handleEnd(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(route.state === 'draft' ? 'routes.discardTitle' : 'routes.endTitle'),
      message: t('routes.endMessage', { count: stops.filter(isStopPending).length }),
      confirmLabel: endLabel,
      isDestructive: true,
    });
    if (isConfirmed && (await trySave([buildStateMutation(route.id, 'done')]))) showRoutesTab();
  }

  const actions: (SheetAction | false)[] = [
    AVAILABLE_MAPS_APPS.length > 1 && {
      label: t('routes.mapsApp'),
      icon: 'map-outline',
      onPress: () => loadMapsApp().then(mapsAppSheet.open),
    },
    canWrite &&
      route.state !== 'done' && {
        label: endLabel,
        icon: 'stop-circle-outline',
        isDestructive: true,
        onPress: handleEnd,
      },
  ];
  if (!actions.some(Boolean)) return null;

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isVisible={isOpen}
        title={formatRouteTitle(t, route)}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
      <OptionSheet
        isVisible={mapsAppSheet.isVisible}
        title={t('routes.mapsApp')}
        options={AVAILABLE_MAPS_APPS.map((mapsApp) => ({
          value: mapsApp,
          label: t(`routes.mapsApps.${mapsApp}`),
        }))}
        value={mapsAppSheet.target}
        onSelect={saveMapsApp}
        onClose={mapsAppSheet.close}
      />
    </>
  );
}
