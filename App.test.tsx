import { render, screen } from '@testing-library/react-native';
import { setI18n } from 'react-i18next';

import App from './App';
import { getRuntime } from './store/runtime';
import { createTestPhone } from './test-utils/createTestPhone';

test('the first render is translated after a background task has started the runtime', async () => {
  jest.useFakeTimers();
  const { services } = createTestPhone();
  services.locale = { getLanguageTags: () => ['en-US'] };
  services.socialSignIn = { providers: [] };
  services.system.hideSplashScreen = async () => {};
  services.network.onConnectivityChange = () => () => {};
  await getRuntime(services).restoration;
  // With inline requires, `locales/i18n` has not registered its global instance by then.
  setI18n(undefined);

  render(<App services={services} />);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});
