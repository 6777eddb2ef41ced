import {
  identityEmail,
  identityName,
  SIGN_IN_OUTCOMES,
  signInOutcome,
} from '../standIns/socialSignIn';
import { Mailbox } from './Mailbox';
import { SettingSelect } from './SettingSelect';

const IDENTITY_FIELDS = [
  { label: 'Identity email', setting: identityEmail },
  { label: 'Identity name', setting: identityName },
];

export function AccountControls() {
  return (
    <>
      <section>
        <h2>Apple and Google</h2>
        <SettingSelect
          label="Sign-in"
          setting={signInOutcome}
          options={SIGN_IN_OUTCOMES}
        />
        {IDENTITY_FIELDS.map(({ label, setting }) => (
          <label key={label}>
            {label}
            <input
              name={label}
              defaultValue={setting.get()}
              onChange={event => setting.set(event.target.value)}
            />
          </label>
        ))}
      </section>
      <Mailbox />
    </>
  );
}
