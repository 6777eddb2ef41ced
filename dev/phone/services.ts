import { DevSettings } from 'react-native';
import Config from 'react-native-config';

import { createNativeServices } from '../../services/native';
import type {
  AppServices,
  Billing,
  KeyValueStorage,
  Push,
} from '../../services/types';
import {
  BILLING_PERIOD_DAYS,
  createFakeBilling,
  STORE_MODES,
} from '../standIns/fakeBilling';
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

function createBillingWithMenu(storage: KeyValueStorage): Billing {
  const billing = createFakeBilling(storage);
  for (const mode of STORE_MODES) {
    DevSettings.addMenuItem(`Store: ${mode}`, () => billing.mode.set(mode));
  }
  const addExpiryItem = (title: string, dayCount: number) =>
    DevSettings.addMenuItem(title, async () => {
      await billing.setDaysUntilExpiry(dayCount);
      // The app sends the changed receipt at launch.
      DevSettings.reload();
    });
  addExpiryItem('Lapse the purchased plan', -1);
  addExpiryItem('Renew the purchased plan', BILLING_PERIOD_DAYS);
  return billing;
}

export function createDevServices(): AppServices {
  const services = createNativeServices(Config.DEV_API_URL || DEFAULT_API_URL);
  return {
    ...services,
    billing: createBillingWithMenu(services.storage),
    push:
      Config.DEV_FAKE_PUSH === 'true' ? createPushWithMenu() : services.push,
  };
}
