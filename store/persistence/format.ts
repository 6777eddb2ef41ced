/** Converts the value of the entry `name` from one format version to the next. */
export type Migration = (name: string, value: unknown) => unknown;

/** The migration at index `i` upgrades version `i + 1`. Append one whenever a stored shape changes. */
const MIGRATIONS: Migration[] = [];

/** Wraps the JSON of an entry's value with the current format version. */
export function serializeEntry(
  valueJson: string,
  migrations = MIGRATIONS,
): string {
  return `{"version":${migrations.length + 1},"value":${valueJson}}`;
}

/** Throws when `text` is corrupt or was written by a newer release. */
export function deserializeEntry(
  name: string,
  text: string,
  migrations = MIGRATIONS,
): unknown {
  const { version, value } = JSON.parse(text);
  if (!(version >= 1 && version <= migrations.length + 1)) {
    throw new Error(
      `stored entry name=${name} has unsupported version=${version}`,
    );
  }
  return migrations
    .slice(version - 1)
    .reduce((migratedValue, migrate) => migrate(name, migratedValue), value);
}
