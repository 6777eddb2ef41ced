import { Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';

import { createPush } from './push';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const content = { title: 'Milk', body: 'Expires tomorrow' };
const tomorrow = new Date(Date.now() + 86_400_000);

function emitEvent(registerHandler, type) {
  const [handler] = registerHandler.mock.lastCall;
  return handler({ type, detail: { notification: { id: 'item-1' } } });
}

async function subscribe(push) {
  const listener = jest.fn();
  push.onReceive(listener);
  await new Promise(setImmediate);
  return listener;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])(
  'maps authorization status %d to %s',
  async (authorizationStatus, expected) => {
    notifee.requestPermission.mockResolvedValue({ authorizationStatus });

    expect(await createPush().requestPermission()).toBe(expected);
  },
);

test('schedules a notification under the item ID, which replaces an earlier one', async () => {
  await createPush().schedule('item-1', tomorrow, content);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'item-1', ...content }),
    expect.objectContaining({ timestamp: tomorrow.getTime() }),
  );
});

test('displays a notification whose time has just passed', async () => {
  await createPush().schedule('item-1', new Date(Date.now() - 1), content);

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining(content),
  );
});

test.each([
  ['android', 'Mac &amp; &lt;b>cheese'],
  ['ios', 'Mac & <b>cheese'],
])(
  'keeps markup in an item name as text on %s',
  async (platform, expectedTitle) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createPush().schedule('item-1', tomorrow, {
      ...content,
      title: 'Mac & <b>cheese',
    });

    expect(notifee.createTriggerNotification.mock.lastCall[0].title).toBe(
      expectedTitle,
    );
  },
);

test('rejects when scheduling fails', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(
    new Error('alarm limit'),
  );

  await expect(
    createPush().schedule('item-1', tomorrow, content),
  ).rejects.toThrow('alarm limit');
});

test('cancels by item ID', async () => {
  await createPush().cancel('item-1');

  expect(notifee.cancelNotification).toHaveBeenCalledWith('item-1');
});

test('delivers a tap in the foreground', async () => {
  const listener = await subscribe(createPush());

  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(listener.mock.calls).toEqual([['item-1']]);
});

test('ignores a dismissed notification', async () => {
  const listener = await subscribe(createPush());

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('delivers a tap that arrived before the listener', async () => {
  const push = createPush();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  expect((await subscribe(push)).mock.calls).toEqual([['item-1']]);
});

test('delivers the launching tap once when Android reports it in two ways', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: { id: 'item-1' },
  });
  const push = createPush();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  expect((await subscribe(push)).mock.calls).toEqual([['item-1']]);
});

test('does not repeat the launching tap for the listener of a later session', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: { id: 'item-1' },
  });
  const push = createPush();
  await subscribe(push);

  expect(await subscribe(push)).not.toHaveBeenCalled();
});
