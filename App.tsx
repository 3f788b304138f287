import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { UiProvider } from './src/components';
import { useActiveTab } from './src/containers/sync/useActiveTab';
import { useFormat } from './src/i18n';
import { restoreLanguage } from './src/i18n/language';
import { AppNavigator } from './src/navigation/AppNavigator';
import { InactiveTabScreen } from './src/screens/sync/InactiveTabScreen';
import { setDocumentLanguage } from './src/platform/documentLanguage';
import { createAppStore, startApp } from './src/store/createAppStore';
import type { AppDependencies } from './src/store/dependencies';
import { useAppDispatch } from './src/store/hooks';
import { useSession } from './src/store/session/sessionHooks';
import { fontSources } from './src/theme/fonts';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts, the language and the stored session are ready. */
function AppContent(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [isLanguageRestored, setIsLanguageRestored] = useState(false);
  const { status } = useSession();
  const { language } = useFormat();
  const dispatch = useAppDispatch();
  const tab = useActiveTab();
  const isActive = tab.status === 'active';
  const hasStarted = isActive ? status !== 'restoring' : tab.status !== 'checking';
  const isReady = (areFontsLoaded || fontError !== null) && isLanguageRestored && hasStarted;

  useEffect(() => (isActive ? dispatch(startApp()) : undefined), [dispatch, isActive]);

  useEffect(() => {
    void restoreLanguage().then(() => setIsLanguageRestored(true));
  }, []);

  useEffect(() => setDocumentLanguage(language), [language]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return isActive ? <AppNavigator /> : <InactiveTabScreen {...tab} />;
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  const [store] = useState(() => createAppStore(dependencies));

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
