import { weakMapMemoize } from '@reduxjs/toolkit';

import { addCalendarMonths, type CalendarDate } from '../../utils/dates';
import type { RootState } from '../reducer';
import type { ContainerCache, ItemRecord } from '../sync/types';

/** Each has its own key. Checkups and the other RTK Query data are never stored. */
const USER_SLICES = [
  'account',
  'dismissedJobs',
  'preferences',
  'queue',
  'recipes',
  'reminders',
] as const;

const CONTAINER_PREFIX = 'container/';

/** Covers the six months of "Food saved". */
const ARCHIVE_RETENTION_MONTHS = 6;

export const CATALOG_KEY = 'ripely/catalog';

export const getUserKeyPrefix = (uid: string) => `ripely/user/${uid}/`;

export const getQueueKey = (uid: string) => `${getUserKeyPrefix(uid)}queue`;

/** Returns the part of `key` that identifies its shape, such as `queue` or `container/<id>`. */
export const getEntryName = (key: string) =>
  key.replace(/^ripely\/(user\/[^/]+\/)?/, '');

/** Returns the value that each storage key should hold. */
export function getEntries(
  state: RootState,
  uid: string,
): Map<string, unknown> {
  const prefix = getUserKeyPrefix(uid);
  return new Map<string, unknown>([
    [CATALOG_KEY, state.catalog],
    ...USER_SLICES.map(name => [prefix + name, state[name]] as const),
    ...Object.entries(state.containers).map(
      ([id, cache]) => [prefix + CONTAINER_PREFIX + id, cache] as const,
    ),
  ]);
}

// Unchanged records keep their identity, so saving a container stringifies only the changed ones.
const stringifyRecordProperty = weakMapMemoize(
  (record: ItemRecord) =>
    `${JSON.stringify(record.id)}:${JSON.stringify(record)}`,
);

/** Leaves out the items that were archived more than `ARCHIVE_RETENTION_MONTHS` ago. */
function stringifyContainer(
  { cursor, records }: ContainerCache,
  today: CalendarDate,
): string {
  const earliestDate = addCalendarMonths(today, -ARCHIVE_RETENTION_MONTHS);
  const isOld = ({ item }: ItemRecord) =>
    item &&
    'archiveDate' in item &&
    item.archiveDate &&
    item.archiveDate < earliestDate;
  const properties = Object.values(records)
    .filter(record => !isOld(record))
    .map(record => stringifyRecordProperty(record));
  return `{"cursor":${cursor},"records":{${properties.join(',')}}}`;
}

/** Returns the JSON to store for an entry of `getEntries`. */
export function stringifyValue(
  key: string,
  value: unknown,
  today: CalendarDate,
): string {
  return getEntryName(key).startsWith(CONTAINER_PREFIX)
    ? stringifyContainer(value as ContainerCache, today)
    : JSON.stringify(value);
}

/** The inverse of `getEntries`. */
export function buildState(entries: Map<string, unknown>): Partial<RootState> {
  const slices: Record<string, unknown> = {};
  const containers: RootState['containers'] = {};
  for (const [key, value] of entries) {
    const name = getEntryName(key);
    if (name.startsWith(CONTAINER_PREFIX)) {
      containers[name.slice(CONTAINER_PREFIX.length)] = value as ContainerCache;
    } else {
      slices[name] = value;
    }
  }
  return { ...slices, containers };
}
