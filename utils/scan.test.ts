import { createScanJob } from '../test-utils/scans';
import { getScanStatus } from './scan';

const withJob = overrides => ({ job: createScanJob(overrides) });
const withCheckup = values =>
  withJob({ draftItems: [], checkup: { date: null, values } });

it.each([
  ['a photo without a job', {}, 'uploading'],
  ['a transcript without a job', { kind: 'voice' }, 'processing'],
  ['a running job', withJob({ state: 'processing' }), 'processing'],
  ['a job with drafts', withJob({}), 'ready'],
  ['a job without drafts', withJob({ draftItems: [] }), 'empty'],
  ['a checkup with a value', withCheckup({ ldl: 120, hdl: null }), 'ready'],
  ['a checkup without values', withCheckup({ ldl: null }), 'empty'],
  [
    'a failed job',
    withJob({ state: 'failed', error: 'recognition_failed' }),
    'failed',
  ],
  ['an upload while offline', { requestError: 'offline' }, 'failed'],
  ['a used allowance', { requestError: 'allowance_exhausted' }, 'locked'],
  ['a corrupt file', { requestError: 'corrupt_file' }, 'rejected'],
])('gives the status of %s', (_, overrides, expected) => {
  const scan = { kind: 'receipt', job: null, requestError: null, ...overrides };

  expect(getScanStatus(scan)).toBe(expected);
});
