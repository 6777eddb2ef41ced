import { DevSettings } from 'react-native';
import Config from 'react-native-config';

import { createNativeServices } from '../../services/native';
import type { AppServices, Push } from '../../services/types';
import { createFakeBilling } from '../standIns/fakeBilling';
import { createFakePush } from '../standIns/fakePush';

// The iOS simulator shares the computer's loopback; `npm run android` forwards the port.
const DEFAULT_API_URL = 'http://127.0.0.1:8000';

function createPushWithMenu(): Push {
  const push = createFakePush();
  DevSettings.addMenuItem('Fire the next reminder', () => {
    const [notification] = push.scheduled.get();
    if (notification) {
      push.fire(notification.itemId);
    }
  });
  return push;
}

export function createDevServices(): AppServices {
  const services = createNativeServices(Config.DEV_API_URL || DEFAULT_API_URL);
  return {
    ...services,
    billing: createFakeBilling(services.storage),
    push:
      Config.DEV_FAKE_PUSH === 'true' ? createPushWithMenu() : services.push,
  };
}
