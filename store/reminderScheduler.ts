import { shallowEqual } from 'react-redux';

import { i18n } from '../locales/i18n';
import type { Language, PantryItem } from '../services/api/generated';
import type { AppServices, NotificationContent } from '../services/types';
import { createSerialTask } from '../utils/createSerialTask';
import { countDaysBetween, toCalendarDate } from '../utils/dates';
import { planReminders, type Reminder } from '../utils/reminders';
import { selectHasAccount, selectProfile } from './account';
import { selectAllPantryItems } from './pantry';
import type { RootState } from './reducer';
import { remindersPlanned } from './reminders';
import type { AppStore } from './types';

const DEBOUNCE_MS = 200;

type Notification = NotificationContent & { fireAt: number };

function createNotification(
  item: PantryItem,
  { expiryDate, fireAt }: Reminder,
  language: Language,
): Notification {
  const t = i18n.getFixedT(language);
  const daysLeft = countDaysBetween(
    toCalendarDate(new Date(fireAt)),
    expiryDate,
  );
  const keysByDaysLeft = {
    0: 'pantry.reminder.today',
    1: 'pantry.reminder.tomorrow',
  } as const;
  const key =
    daysLeft === 0 || daysLeft === 1
      ? keysByDaysLeft[daysLeft]
      : 'pantry.reminder.inDays';
  const body =
    daysLeft < 0 ? t('pantry.reminder.yesterday') : t(key, { days: daysLeft });
  return { title: item.name, body, fireAt };
}

/** Returns null while signed out. */
function selectScheduleInputs(state: RootState) {
  if (!selectHasAccount(state)) {
    return null;
  }
  const { reminderDays, notificationsOn, language } = selectProfile(state);
  return {
    items: selectAllPantryItems(state),
    reminderDays,
    language,
    isEnabled: notificationsOn && state.device.pushPermission === 'granted',
    today: state.device.today,
  };
}

/** Keeps the system's notifications equal to `planReminders`. `flush` applies the plan at once. */
export function startReminderScheduler(
  store: AppStore,
  { push, crashReporter }: AppServices,
) {
  const notifications = new Map<string, Notification>();

  async function applyPlan(): Promise<void> {
    const inputs = selectScheduleInputs(store.getState());
    const previousSchedule = store.getState().reminders;
    const now = new Date();
    const schedule = inputs
      ? planReminders({ ...inputs, previousSchedule, now })
      : {};
    store.dispatch(remindersPlanned(schedule));

    for (const itemId of new Set([
      ...notifications.keys(),
      ...Object.keys(previousSchedule),
    ])) {
      if (!schedule[itemId]) {
        await push.cancel(itemId);
        notifications.delete(itemId);
      }
    }
    if (!inputs) {
      return;
    }
    for (const item of inputs.items) {
      const reminder = schedule[item.id];
      if (!reminder) {
        continue;
      }
      const notification = createNotification(item, reminder, inputs.language);
      if (
        reminder.fireAt > now.getTime() &&
        !shallowEqual(notification, notifications.get(item.id))
      ) {
        const { fireAt, ...content } = notification;
        await push.schedule(item.id, new Date(fireAt), content);
      }
      notifications.set(item.id, notification);
    }
  }

  const flush = createSerialTask(() =>
    applyPlan().catch(crashReporter.reportError),
  );
  let lastInputs = selectScheduleInputs(store.getState());
  let timer: ReturnType<typeof setTimeout> | undefined;

  store.subscribe(() => {
    const inputs = selectScheduleInputs(store.getState());
    if (!shallowEqual(inputs, lastInputs)) {
      lastInputs = inputs;
      clearTimeout(timer);
      timer = setTimeout(flush, DEBOUNCE_MS);
    }
  });

  return { flush };
}
