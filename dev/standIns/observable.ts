export interface Observable<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): () => void;
}

/** A value that a stand-in shares with the dev panel. It fits `useSyncExternalStore`. */
export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> {
  let value = initialValue;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(nextValue) {
      value = nextValue;
      [...listeners].forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
