import { useNavigation, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatusBarArea, useIsWide } from '../components';
import { SyncBanner } from '../containers/sync/SyncBanner';
import { PrintingHost } from '../containers/printing/PrintingHost';
import { DEFAULT_TIME_ZONE, TimeZoneContext } from '../i18n';
import { useSession } from '../store/session/sessionHooks';
import { SideRail } from './SideRail';

function getActiveTabName(stackState: NavigationState): string | undefined {
  const tabState = stackState.routes.find((route) => route.name === 'Tabs')?.state;
  return tabState?.routes[tabState.index ?? 0]?.name;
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
            {isSignedIn && <PrintingHost />}
            {children}
          </View>
        </View>
      </View>
    </TimeZoneContext>
  );
}
