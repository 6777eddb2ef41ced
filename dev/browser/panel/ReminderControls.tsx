import { useSyncExternalStore } from 'react';

import { push } from '../standIns/push';
import { PERMISSION_STATUSES, SettingSelect } from './SettingSelect';

export function ReminderControls() {
  const notifications = useSyncExternalStore(
    push.scheduled.subscribe,
    push.scheduled.get,
  );
  return (
    <section>
      <h2>Reminders</h2>
      <SettingSelect
        label="Notification permission"
        setting={push.permission}
        options={PERMISSION_STATUSES}
      />
      <ul data-testid="reminders">
        {notifications.map(({ itemId, date, title, body }) => (
          <li key={itemId}>
            <span>
              <b>{title}</b> {body}{' '}
              <time dateTime={date.toISOString()}>{date.toLocaleString()}</time>
            </span>
            <button onClick={() => push.fire(itemId)}>Fire</button>
          </li>
        ))}
      </ul>
    </section>
  );
}
