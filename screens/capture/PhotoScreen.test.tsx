import { act, fireEvent, screen } from '@testing-library/react-native';

import { Stack } from '../../navigation/stack';
import { createTestPhone } from '../../test-utils/createTestPhone';
import { renderWithRuntime } from '../../test-utils/renderWithRuntime';
import { PhotoScreen } from './PhotoScreen';

let navigation;

function EmptyScreen(props) {
  ({ navigation } = props);
  return null;
}

test('a photo that loads after the user went back opens no screen', async () => {
  jest.useFakeTimers();
  const phone = createTestPhone();
  let resolvePhoto;
  phone.services.camera = {
    getPermission: async () => 'granted',
    PhotoView: () => null,
  };
  phone.services.pickers.pickPhoto = () =>
    new Promise(resolve => (resolvePhoto = resolve));
  renderWithRuntime(
    await phone.signIn(),
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={EmptyScreen} />
      <Stack.Screen name="Photo" component={PhotoScreen} />
      <Stack.Screen name="Scan" component={EmptyScreen} />
    </Stack.Navigator>,
  );
  await act(async () => navigation.navigate('Photo', { kind: 'receipt' }));
  fireEvent.press(screen.getByLabelText('Choose a photo'));
  fireEvent.press(screen.getByLabelText('Back'));

  await act(async () => resolvePhoto({ uri: 'file:///photo.jpg' }));

  expect(navigation.getState().routes).toMatchObject([{ name: 'Tabs' }]);
});
