import './global.css';

import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './components/ToastHost';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { LanguageContext } from './hooks/useLanguage';
import { RuntimeContext, useServices } from './hooks/useRuntime';
import { useAppSelector } from './hooks/useStore';
import { i18n } from './locales/i18n';
import { AppNavigator } from './navigation/AppNavigator';
import { CrashBoundary } from './screens/account/CrashBoundary';
import type { AppServices } from './services/types';
import { selectHasAccount, selectProfile } from './store/account';
import { getRuntime } from './store/runtime';
import { resolveLanguage } from './utils/languages';

/** Uses the profile's language, or the phone's while signed out. */
function LanguageProvider({ children }: { children: ReactNode }) {
  const { locale } = useServices();
  const [deviceLanguage] = useState(() =>
    resolveLanguage(locale.getLanguageTags()),
  );
  const language = useAppSelector(state =>
    selectHasAccount(state) ? selectProfile(state).language : deviceLanguage,
  );

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </I18nextProvider>
  );
}

function AppContent() {
  const { system } = useServices();
  const isDark = useColorScheme() === 'dark';
  const isRestoring = useAppSelector(
    state => state.session.status === 'restoring',
  );
  useAppLifecycle();

  useEffect(() => {
    if (!isRestoring) {
      void system.hideSplashScreen();
    }
  }, [isRestoring, system]);

  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <CrashBoundary>{!isRestoring && <AppNavigator />}</CrashBoundary>
      <ToastHost />
    </>
  );
}

export default function App({ services }: { services: AppServices }) {
  const runtime = getRuntime(services);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <Provider store={runtime.store}>
            <LanguageProvider>
              <AppContent />
            </LanguageProvider>
          </Provider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
