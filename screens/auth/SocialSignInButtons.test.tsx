import { act, fireEvent, screen } from '@testing-library/react-native';

import { deviceChanged } from '../../store/device';
import { createTestPhone } from '../../test-utils/createTestPhone';
import { renderWithRuntime } from '../../test-utils/renderWithRuntime';
import { SocialSignInButtons } from './SocialSignInButtons';

test('a provider can be tried again after the server was unreachable', async () => {
  jest.useFakeTimers();
  const phone = createTestPhone();
  const signIn = jest.fn(async () => null);
  phone.services.socialSignIn = { providers: ['google'], signIn };
  const runtime = await phone.launch();
  runtime.store.dispatch(deviceChanged({ isServerReachable: false }));
  renderWithRuntime(runtime, <SocialSignInButtons />);

  await act(async () => fireEvent.press(screen.getByRole('button')));

  expect(signIn).toHaveBeenCalledWith('google');
});
