import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { UiProvider } from '../../src/components';
import { i18n, type Language } from '../../src/i18n';
import { startTestStore, type TestStore, type TestStoreOptions } from './testStore';

const Stack = createNativeStackNavigator();

export const PREVIOUS_ROUTE_NAME = 'PreviousScreen';

export interface RenderScreenOptions extends TestStoreOptions {
  params?: object;
  language?: Language;
  isOffline?: boolean;
  /** An app that the test has started itself, such as one from `restartApp()`. */
  app?: TestStore;
}

export interface RenderedScreen extends TestStore {
  /** The payloads (`name`, `params`) of navigations to screens outside the test, in order. */
  navigations: { name: string; params?: object }[];
  /** PREVIOUS_ROUTE_NAME after the screen has gone back. */
  getCurrentRouteName(): string | undefined;
}

afterEach(() => AsyncStorage.clear());

/** Renders one screen or container on the real store and real SQLite, with a stand-in server. */
export async function renderScreen(
  Component: ComponentType,
  options: RenderScreenOptions = {},
): Promise<RenderedScreen> {
  await i18n.changeLanguage(options.language ?? 'en');
  const app = options.app ?? (await startTestStore(options));
  if (options.isOffline) app.device.setConnected(false);
  const navigation = createNavigationContainerRef();
  const navigations = [];

  render(
    <Provider store={app.store}>
      <SafeAreaProvider>
        <UiProvider>
          <NavigationContainer
            ref={navigation}
            initialState={{
              routes: [{ name: PREVIOUS_ROUTE_NAME }, { name: 'TestedScreen', params: options.params }],
            }}
            onUnhandledAction={({ payload }) => navigations.push(payload)}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name={PREVIOUS_ROUTE_NAME}>{() => null}</Stack.Screen>
              <Stack.Screen name="TestedScreen" component={Component} />
            </Stack.Navigator>
          </NavigationContainer>
        </UiProvider>
      </SafeAreaProvider>
    </Provider>,
  );
  // The screen's local queries resolve within one turn of the event loop.
  await act(() => new Promise((resolve) => setTimeout(resolve)));

  return { ...app, navigations, getCurrentRouteName: () => navigation.getCurrentRoute()?.name };
}
