import { createPantryItem } from '../test-utils/factories';
import { addCalendarDays } from './dates';
import { planReminders } from './reminders';

const getLocalTime = text => new Date(text).getTime();

function planFor(itemFields, { now = '2027-01-10T12:00', ...overrides } = {}) {
  const input = {
    items: [createPantryItem(itemFields)],
    reminderDays: 3,
    isEnabled: true,
    previousSchedule: {},
    now: new Date(now),
  };
  return planReminders({ ...input, ...overrides });
}

test.each([
  [1, '2027-01-19T09:00'],
  [3, '2027-01-17T09:00'],
  [7, '2027-01-13T09:00'],
])('a lead of %d days fires at %s', (reminderDays, expected) => {
  expect(
    planFor({ expiryDate: '2027-01-20' }, { reminderDays }).item.fireAt,
  ).toBe(getLocalTime(expected));
});

test.each([
  ['2027-01-10T08:59', '2027-01-10T09:00'],
  ['2027-01-10T09:00', '2027-01-11T09:00'],
])('a reminder that is overdue at %s fires at %s', (now, expected) => {
  expect(planFor({ expiryDate: '2027-01-12' }, { now }).item.fireAt).toBe(
    getLocalTime(expected),
  );
});

test('a delivered reminder is not scheduled again', () => {
  const previousSchedule = planFor({ expiryDate: '2027-01-12' });

  expect(
    planFor(
      { expiryDate: '2027-01-12' },
      { previousSchedule, now: '2027-01-11T10:00' },
    ),
  ).toEqual(previousSchedule);
});

test('a reminder for the morning after the expiry date survives midnight', () => {
  const previousSchedule = planFor({ expiryDate: '2027-01-10' });

  const schedule = planFor(
    { expiryDate: '2027-01-10' },
    { previousSchedule, now: '2027-01-11T01:00' },
  );

  expect(schedule.item?.fireAt).toBe(getLocalTime('2027-01-11T09:00'));
});

test('a new expiry date gets a new reminder after the first was delivered', () => {
  const previousSchedule = planFor({ expiryDate: '2027-01-12' });

  const schedule = planFor(
    { expiryDate: '2027-01-20' },
    { previousSchedule, now: '2027-01-11T10:00' },
  );

  expect(schedule.item.fireAt).toBe(getLocalTime('2027-01-17T09:00'));
});

test.each([
  ['an item that expired months ago', { expiryDate: '2026-08-01' }],
  ['an item without a date', { expiryDate: null }],
  ['a used item', { expiryDate: '2027-01-20', status: 'used' }],
  ['a discarded item', { expiryDate: '2027-01-20', status: 'discarded' }],
])('%s has no reminder', (_, itemFields) => {
  expect(planFor(itemFields)).toEqual({});
});

test('disabled reminders schedule nothing', () => {
  expect(planFor({ expiryDate: '2027-01-20' }, { isEnabled: false })).toEqual(
    {},
  );
});

describe('109 dated items', () => {
  const items = Array.from({ length: 109 }, (_, index) =>
    createPantryItem({
      id: `item-${index}`,
      expiryDate: addCalendarDays('2027-01-20', index),
    }),
  );

  test('schedule the earliest 64', () => {
    expect(Object.keys(planFor({}, { items: [...items].reverse() }))).toEqual(
      items.slice(0, 64).map(item => item.id),
    );
  });

  test('are topped up after some were delivered', () => {
    const now = '2027-01-18T12:00';

    const schedule = planFor(
      {},
      { items, now, previousSchedule: planFor({}, { items }) },
    );

    const pendingIds = Object.keys(schedule).filter(
      id => schedule[id].fireAt > getLocalTime(now),
    );
    expect(pendingIds).toEqual(items.slice(2, 66).map(item => item.id));
  });
});
