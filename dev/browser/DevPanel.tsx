import './panel/panel.css';

import { useSyncExternalStore } from 'react';

import { AccountControls } from './panel/AccountControls';
import { BillingControls } from './panel/BillingControls';
import { CaptureControls } from './panel/CaptureControls';
import { ReminderControls } from './panel/ReminderControls';
import { SettingSelect } from './panel/SettingSelect';
import { NETWORK_MODES, networkMode } from './standIns/network';
import { sharedText } from './standIns/sharing';

export function DevPanel() {
  const lastSharedText = useSyncExternalStore(
    sharedText.subscribe,
    sharedText.get,
  );
  return (
    <>
      <section>
        <h2>Device</h2>
        <SettingSelect
          label="Network"
          setting={networkMode}
          options={NETWORK_MODES}
        />
        {lastSharedText && (
          <p>
            Shared: <output data-testid="shared-text">{lastSharedText}</output>
          </p>
        )}
      </section>
      <AccountControls />
      <CaptureControls />
      <BillingControls />
      <ReminderControls />
    </>
  );
}
