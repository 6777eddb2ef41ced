/** For a mutation that a thunk awaits, whose result no component reads from the cache. */
export const UNTRACKED = { track: false };

/** For a query that must reach the server, and that no component subscribes to. */
export const UNCACHED = { subscribe: false, forceRefetch: true };
