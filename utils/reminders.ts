import { setHours } from 'date-fns/setHours';

import type { PantryItem } from '../services/api/generated';
import {
  addCalendarDays,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from './dates';
import { compareByExpiry } from './expiry';

export const REMINDER_HOUR = 9;

/** iOS keeps at most 64 pending notifications. */
export const MAX_PENDING_REMINDERS = 64;

export interface Reminder {
  expiryDate: CalendarDate;
  /** Epoch milliseconds. A reminder whose time has passed counts as delivered. */
  fireAt: number;
}

/** Keyed by item ID. */
export type ReminderSchedule = Record<string, Reminder>;

interface ScheduleInput {
  /** Includes archived items, so that undoing "used" does not repeat a delivered reminder. */
  items: PantryItem[];
  reminderDays: number;
  isEnabled: boolean;
  previousSchedule: ReminderSchedule;
  now: Date;
}

const getReminderTime = (date: CalendarDate) =>
  setHours(toLocalDate(date), REMINDER_HOUR).getTime();

function getFireTime(
  expiryDate: CalendarDate,
  reminderDays: number,
  now: Date,
): number {
  const today = toCalendarDate(now);
  const nextReminderDate =
    getReminderTime(today) > now.getTime() ? today : addCalendarDays(today, 1);
  return Math.max(
    getReminderTime(addCalendarDays(expiryDate, -reminderDays)),
    getReminderTime(nextReminderDate),
  );
}

/** Returns the delivered reminders that still apply and the earliest pending ones. */
export function planReminders({
  items,
  reminderDays,
  isEnabled,
  previousSchedule,
  now,
}: ScheduleInput): ReminderSchedule {
  const today = toCalendarDate(now);
  const startOfToday = toLocalDate(today).getTime();
  const schedule: ReminderSchedule = {};
  let availableSlotCount = isEnabled ? MAX_PENDING_REMINDERS : 0;

  for (const { id, expiryDate, status } of [...items].sort(compareByExpiry)) {
    const previous =
      previousSchedule[id]?.expiryDate === expiryDate
        ? previousSchedule[id]
        : undefined;
    // An item that was added after 09:00 on its expiry date is reminded on the day after it.
    const isReminderCurrent = previous && previous.fireAt >= startOfToday;
    if (expiryDate === null || (expiryDate < today && !isReminderCurrent)) {
      continue;
    }
    if (previous && previous.fireAt <= now.getTime()) {
      schedule[id] = previous;
    } else if (status === 'active' && availableSlotCount > 0) {
      schedule[id] = {
        expiryDate,
        fireAt: getFireTime(expiryDate, reminderDays, now),
      };
      availableSlotCount -= 1;
    }
  }
  return schedule;
}
