import { useSyncExternalStore } from 'react';

import type { Observable } from '../../standIns/observable';

export const PERMISSION_STATUSES = [
  'undetermined',
  'granted',
  'denied',
] as const;

interface SettingSelectProps<Value> {
  label: string;
  setting: Observable<Value>;
  options: readonly Value[];
}

export function SettingSelect<Value extends string>({
  label,
  setting,
  options,
}: SettingSelectProps<Value>) {
  const value = useSyncExternalStore(setting.subscribe, setting.get);
  return (
    <label>
      {label}
      <select
        name={label}
        value={value}
        onChange={event => setting.set(event.target.value as Value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
