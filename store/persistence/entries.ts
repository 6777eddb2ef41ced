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

/** Covers the six months of "Food saved" and keeps a pantry under Android's 2 MB limit per key. */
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

function dropOldArchivedItems(
  cache: ContainerCache,
  today: CalendarDate,
): ContainerCache {
  const earliestDate = addCalendarMonths(today, -ARCHIVE_RETENTION_MONTHS);
  const isOld = ({ item }: ItemRecord) =>
    item &&
    'archiveDate' in item &&
    item.archiveDate &&
    item.archiveDate < earliestDate;
  if (!Object.values(cache.records).some(isOld)) {
    return cache;
  }
  const records = Object.entries(cache.records).filter(
    ([, record]) => !isOld(record),
  );
  return { ...cache, records: Object.fromEntries(records) };
}

/** Returns the value to write for an entry of `getEntries`. */
export function compactEntry(
  key: string,
  value: unknown,
  today: CalendarDate,
): unknown {
  return getEntryName(key).startsWith(CONTAINER_PREFIX)
    ? dropOldArchivedItems(value as ContainerCache, today)
    : value;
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
