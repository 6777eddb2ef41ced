import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { scheduleBackgroundTask } from './services/native/backgroundTask';
import type { AppServices } from './services/types';
import { runBackgroundSync } from './store/backgroundSync';

/** Registers the UI and the background sync. Both phone entry points end with this call. */
export function registerApp(services: AppServices): void {
  AppRegistry.registerComponent(appName, () => () => (
    <App services={services} />
  ));
  void scheduleBackgroundTask(() => runBackgroundSync(services));
}
