import { useNavigation, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatusBarArea, ToastAnchor, useIsWide } from '../components';
import { NotificationTapHandler } from '../containers/notifications/NotificationTapHandler';
import { SyncBanner } from '../containers/sync/SyncBanner';
import { InterruptedChargeHost } from '../containers/payment/InterruptedChargeHost';
import { PrintingHost } from '../containers/printing/PrintingHost';
import { DEFAULT_TIME_ZONE, TimeZoneContext } from '../i18n';
import { useSession } from '../store/session/sessionHooks';
import { STACK_ROUTES, TAB_ROUTES } from './routes';
import { SideRail } from './SideRail';

/** The tab under whose path the top screen lies, such as Settings for "settings/prices", or else the open tab. */
function getActiveTabName(stackState: NavigationState): string | undefined {
  const topRoute = STACK_ROUTES.find(({ name }) => name === stackState.routes.at(-1)?.name);
  const parentTab = TAB_ROUTES.find(({ path }) => topRoute?.path.startsWith(`${path}/`));
  const tabState = stackState.routes.find((route) => route.name === 'Tabs')?.state;
  return parentTab?.name ?? tabState?.routes[tabState.index ?? 0]?.name;
}

/** What stays in place around every screen. */
export function AppFrame({ state, children }: { state: NavigationState; children: ReactNode }): ReactNode {
  const { status, business } = useSession();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isSignedIn = status === 'signedIn';

  return (
    <TimeZoneContext value={business?.timeZone ?? DEFAULT_TIME_ZONE}>
      <View className="flex-1 bg-page">
        {isSignedIn ? (
          <SyncBanner onPress={() => navigation.navigate('WaitingChanges')} />
        ) : (
          <StatusBarArea />
        )}
        <View className="flex-1 flex-row">
          {isSignedIn && isWide && <SideRail activeTabName={getActiveTabName(state)} />}
          <View role="main" className="flex-1">
            {isSignedIn && <InterruptedChargeHost />}
            {isSignedIn && <PrintingHost />}
            {isSignedIn && <NotificationTapHandler />}
            <ToastAnchor>{children}</ToastAnchor>
          </View>
        </View>
      </View>
    </TimeZoneContext>
  );
}
