import type {
  NotificationContent,
  PermissionStatus,
  Push,
} from '../../services/types';
import { createObservable, type Observable } from './observable';

export interface ScheduledNotification extends NotificationContent {
  itemId: string;
  date: Date;
}

export interface FakePush extends Push {
  permission: Observable<PermissionStatus>;
  /** Ordered by date. */
  scheduled: Observable<ScheduledNotification[]>;
  /** Delivers the item's notification and taps it. */
  fire(itemId: string): void;
}

export function createFakePush(
  initialPermission: PermissionStatus = 'undetermined',
): FakePush {
  const permission = createObservable(initialPermission);
  const scheduled = createObservable<ScheduledNotification[]>([]);
  const listeners = new Set<(itemId: string) => void>();
  const listOthers = (itemId: string) =>
    scheduled.get().filter(notification => notification.itemId !== itemId);

  return {
    permission,
    scheduled,
    getToken: async () => null,
    getPermission: async () => permission.get(),
    async requestPermission() {
      permission.set(permission.get() === 'denied' ? 'denied' : 'granted');
      return permission.get();
    },
    async schedule(itemId, date, content) {
      scheduled.set(
        [...listOthers(itemId), { itemId, date, ...content }].sort(
          (a, b) => a.date.getTime() - b.date.getTime(),
        ),
      );
    },
    async cancel(itemId) {
      scheduled.set(listOthers(itemId));
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fire(itemId) {
      scheduled.set(listOthers(itemId));
      listeners.forEach(listener => listener(itemId));
    },
  };
}
