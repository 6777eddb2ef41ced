import '../locales/i18n';

import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { RuntimeContext } from '../hooks/useRuntime';

export function renderWithRuntime(runtime, element) {
  return render(
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>
          <NavigationContainer>
            <PortalProvider>{element}</PortalProvider>
          </NavigationContainer>
        </Provider>
      </RuntimeContext>
    </GestureHandlerRootView>,
  );
}
