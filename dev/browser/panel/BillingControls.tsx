import { BILLING_PERIOD_DAYS, STORE_MODES } from '../../standIns/fakeBilling';
import { billing } from '../standIns/billing';
import { network } from '../standIns/network';
import { credentials } from '../standIns/storage';
import { SettingSelect } from './SettingSelect';

const EXPIRY_CHANGES = [
  { label: 'Lapse the plan', dayCount: -1 },
  { label: 'End the 7 read-only days', dayCount: -8 },
  { label: 'Renew the plan', dayCount: BILLING_PERIOD_DAYS },
];

/** A purchase reaches the server at the next launch. A seeded plan has no receipt to change. */
async function changePlanExpiry(dayCount: number): Promise<void> {
  if (await billing.setDaysUntilExpiry(dayCount)) {
    location.reload();
    return;
  }
  await fetch(`${network.apiUrl}/dev/plan-expiry`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${(await credentials.load())?.token}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ daysFromNow: dayCount }),
  });
}

export function BillingControls() {
  return (
    <section>
      <h2>Billing</h2>
      <SettingSelect
        label="Store"
        setting={billing.mode}
        options={STORE_MODES}
      />
      {EXPIRY_CHANGES.map(({ label, dayCount }) => (
        <button key={label} onClick={() => changePlanExpiry(dayCount)}>
          {label}
        </button>
      ))}
    </section>
  );
}
