import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { StartupFailureScreen } from '../screens/auth/StartupFailureScreen';
import { useSession } from '../store/session/sessionHooks';
import { colors } from '../theme';
import type { AppStackParamList } from '../types/navigation';
import { AppFrame } from './AppFrame';
import { linking } from './linking';
import { isRouteAllowed } from './routeDefinition';
import { STACK_ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<AppStackParamList>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};
const DOCUMENT_TITLE = { formatter: () => 'Kirkit' };

export function AppNavigator(): ReactNode {
  const { status, user, hasExpired } = useSession();
  if (status === 'restoring') return null;
  if (status === 'failed') return <StartupFailureScreen />;

  const role = status === 'signedIn' ? user?.role : undefined;
  const routes = STACK_ROUTES.filter((route) =>
    role ? route.kind === 'signedIn' && isRouteAllowed(route, role) : route.kind === 'signedOut',
  );
  const signedOutRouteName = hasExpired ? 'SignIn' : 'Welcome';
  // The first screen opens when the session ends: React Navigation reads initialRouteName only once.
  routes.sort(
    (left, right) => Number(right.name === signedOutRouteName) - Number(left.name === signedOutRouteName),
  );

  return (
    <NavigationContainer linking={linking} theme={THEME} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => <AppFrame state={state}>{children}</AppFrame>}
        // Opens a link that needed a session once the user has signed in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {role && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {routes.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
