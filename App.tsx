import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { UiProvider } from './src/components';
import { restoreLanguage } from './src/i18n/language';
import { AppNavigator } from './src/navigation/AppNavigator';
import { createAppStore, startApp } from './src/store/createAppStore';
import type { AppDependencies } from './src/store/dependencies';
import { useSession } from './src/store/session/sessionHooks';
import { fontSources } from './src/theme/fonts';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts, the language and the stored session are ready. */
function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [isLanguageRestored, setIsLanguageRestored] = useState(false);
  const { status } = useSession();
  const isReady = (areFontsLoaded || fontError !== null) && isLanguageRestored && status !== 'restoring';

  useEffect(() => {
    void restoreLanguage().then(() => setIsLanguageRestored(true));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? <AppNavigator /> : null;
}

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [store] = useState(() => createAppStore(dependencies));
  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <UiProvider>
            <AppContent />
          </UiProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
