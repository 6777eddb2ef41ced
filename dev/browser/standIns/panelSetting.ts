import { createObservable, type Observable } from '../../standIns/observable';

/** A dev panel choice that survives a page reload, as a phone's system setting survives a restart. */
export function createPanelSetting<Value extends string>(
  name: string,
  defaultValue: Value,
): Observable<Value> {
  const key = `panel/${name}`;
  const setting = createObservable(
    (localStorage.getItem(key) as Value | null) ?? defaultValue,
  );
  setting.subscribe(() => localStorage.setItem(key, setting.get()));
  return setting;
}
