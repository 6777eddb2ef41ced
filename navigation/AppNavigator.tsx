import { PortalProvider } from '@gorhom/portal';
import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { hideMessage } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../hooks/useRuntime';
import { useAppSelector } from '../hooks/useStore';
import { FirstSyncScreen } from '../screens/home/FirstSyncScreen';
import { selectHasAccount } from '../store/account';
import { useColors } from '../theme/colors';
import { MainTabs } from './MainTabs';
import { accountRoutes, signedOutRoutes } from './routes/account';
import { captureRoutes } from './routes/capture';
import { healthRoutes } from './routes/health';
import { pantryRoutes } from './routes/pantry';
import { recipesRoutes } from './routes/recipes';
import { sharingRoutes } from './routes/sharing';
import { Stack } from './stack';
import type { StackParamList } from './types';

const signedInRoutes = (
  <>
    <Stack.Screen name="Tabs" component={MainTabs} />
    {pantryRoutes}
    {captureRoutes}
    {recipesRoutes}
    {healthRoutes}
    {sharingRoutes}
    {accountRoutes}
  </>
);

function StackNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const { push } = useServices();
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  const stackIndexRef = useRef(0);

  /** A toast would cover the new screen's buttons, and its actions belong to the previous screen. */
  function hideToastOnPush(stackIndex: number): void {
    if (stackIndex > stackIndexRef.current) {
      hideMessage();
    }
    stackIndexRef.current = stackIndex;
  }

  useEffect(() => {
    if (isSignedIn && isReady) {
      return push.onReceive(itemId =>
        navigationRef.dispatch(StackActions.push('ItemForm', { itemId })),
      );
    }
  }, [isSignedIn, isReady, push, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background },
      }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={state => hideToastOnPush(state?.index ?? 0)}
    >
      <PortalProvider>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'none' : 'default',
          }}
        >
          {isSignedIn ? signedInRoutes : signedOutRoutes}
        </Stack.Navigator>
      </PortalProvider>
    </NavigationContainer>
  );
}

export function AppNavigator() {
  const isSignedIn = useAppSelector(
    state => state.session.status === 'signedIn',
  );
  const hasAccount = useAppSelector(selectHasAccount);
  if (isSignedIn && !hasAccount) {
    return <FirstSyncScreen />;
  }
  // The key unmounts every signed-in screen in the same render that clears their data.
  return <StackNavigator key={String(isSignedIn)} isSignedIn={isSignedIn} />;
}
