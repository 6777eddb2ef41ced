import { useSyncExternalStore } from 'react';

import {
  CAMERA_CONDITIONS,
  cameraCondition,
  cameraPermission,
  SampleBarcodeSelect,
  SamplePhotoSelect,
  showBarcode,
} from '../standIns/camera';
import {
  MICROPHONE_CONDITIONS,
  microphoneCondition,
  recordingCount,
  spokenSentence,
} from '../standIns/speech';
import { PERMISSION_STATUSES, SettingSelect } from './SettingSelect';

export function CaptureControls() {
  const count = useSyncExternalStore(
    recordingCount.subscribe,
    recordingCount.get,
  );
  return (
    <section>
      <h2>Camera and microphone</h2>
      <SettingSelect
        label="Camera permission"
        setting={cameraPermission}
        options={PERMISSION_STATUSES}
      />
      <SettingSelect
        label="Camera"
        setting={cameraCondition}
        options={CAMERA_CONDITIONS}
      />
      <SamplePhotoSelect label="Camera sees" />
      <p>The camera’s library button takes a file of your own.</p>
      <SampleBarcodeSelect label="Sample barcode" />
      <form action={fields => showBarcode(String(fields.get('code')))}>
        <label>
          Other barcode
          <input name="code" required placeholder="Type it, then Enter" />
        </label>
      </form>
      <SettingSelect
        label="Microphone"
        setting={microphoneCondition}
        options={MICROPHONE_CONDITIONS}
      />
      <label>
        Microphone hears
        <input
          placeholder="A sample sentence"
          defaultValue={spokenSentence.get()}
          onChange={event => spokenSentence.set(event.target.value)}
        />
      </label>
      <p>
        Recordings started:{' '}
        <output data-testid="recording-count">{count}</output>
      </p>
    </section>
  );
}
