import { act, fireEvent, screen } from '@testing-library/react-native';

import { PhotoScreen } from '../screens/capture/PhotoScreen';
import { mapMeasures } from '../screens/health/checkupFields';
import { CheckupFormScreen } from '../screens/health/CheckupFormScreen';
import { CheckupScreen } from '../screens/health/CheckupScreen';
import { ListDetailsScreen } from '../screens/shopping/ListDetailsScreen';
import { api } from '../services/api/generated';
import { createTestPhone } from '../test-utils/createTestPhone';
import { createContainer } from '../test-utils/factories';
import { renderWithRuntime } from '../test-utils/renderWithRuntime';
import { Stack } from './stack';

const CHECKUP = {
  id: 'checkup',
  date: '2026-01-01',
  createdAt: '2026-01-01T00:00:00.000Z',
  values: { ...mapMeasures(() => null), ldl: 120 },
};

let phone, runtime, navigation, pendingResult, resolveResult;

function EmptyScreen(props) {
  ({ navigation } = props);
  return null;
}

const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(1_000));
const getRouteNames = () =>
  navigation.getState().routes.map(({ name }) => name);

/** Opens `component` above Tabs and Family, so that one navigation too many changes the stack. */
async function openScreen(component, params) {
  renderWithRuntime(
    runtime,
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={EmptyScreen} />
      <Stack.Screen name="Family" component={EmptyScreen} />
      <Stack.Screen name="Tested" component={component} />
      <Stack.Screen name="Health" component={EmptyScreen} />
      <Stack.Screen name="Scan" component={EmptyScreen} />
    </Stack.Navigator>,
  );
  act(() => navigation.navigate('Family'));
  act(() => navigation.navigate('Tested', params));
  await advanceTimers();
}

/** Presses the last button of that name, which is the sheet's while one is open. */
async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTimers();
}

async function resolveAfterGoingBack(result) {
  await pressButton('Back');
  resolveResult(result);
  await advanceTimers();
}

beforeEach(async () => {
  jest.useFakeTimers();
  pendingResult = new Promise(resolve => (resolveResult = resolve));
  phone = createTestPhone();
  phone.services.locale = { getRegion: () => 'US' };
  runtime = await phone.signIn();
  phone.server.intercept = ({ method }) =>
    method === 'GET' ? undefined : pendingResult;
});

describe('after the user went back, the stack stays as it is when', () => {
  async function openCheckup(component) {
    await runtime.store.dispatch(
      api.util.upsertQueryData('listCheckups', undefined, [CHECKUP]),
    );
    await openScreen(component, { checkupId: CHECKUP.id });
  }

  test('a photo loads', async () => {
    phone.services.camera = {
      getPermission: async () => 'granted',
      PhotoView: () => null,
    };
    phone.services.pickers.pickPhoto = () => pendingResult;
    await openScreen(PhotoScreen, { kind: 'receipt' });
    await pressButton('Choose a photo');

    await resolveAfterGoingBack({ uri: 'file:///photo.jpg' });

    expect(getRouteNames()).toEqual(['Tabs', 'Family']);
  });

  test('a checkup is saved', async () => {
    await openCheckup(CheckupFormScreen);
    await pressButton('Save');

    await resolveAfterGoingBack(Response.json(CHECKUP));

    expect(getRouteNames()).toEqual(['Tabs', 'Family']);
  });

  test('a checkup is deleted', async () => {
    await openCheckup(CheckupScreen);
    await pressButton('Delete');
    await pressButton('Delete');

    await resolveAfterGoingBack(new Response(null, { status: 204 }));

    expect(getRouteNames()).toEqual(['Tabs', 'Family']);
  });

  test('a list is left', async () => {
    phone.server.syncState.containers.push(
      createContainer('shared', {
        kind: 'list',
        name: 'Party',
        ownerId: 'noa',
      }),
    );
    await runtime.sync.synchronize();
    phone.server.intercept = ({ method }) =>
      method === 'GET' ? Response.json([]) : pendingResult;
    await openScreen(ListDetailsScreen, { listId: 'shared' });
    await pressButton('Leave list');
    await pressButton('Leave list');
    phone.server.intercept = () => undefined;

    await resolveAfterGoingBack(new Response(null, { status: 204 }));

    expect(getRouteNames()).toEqual(['Tabs', 'Family']);
  });
});
