import {
  createErrorResponse,
  createTestPhone,
} from '../test-utils/createTestPhone';
import { createScanJob } from '../test-utils/scans';
import { getScanStatus } from '../utils/scan';
import { dismissScan, restoreScans, retryScan, startScan } from './scanActions';

const PHOTO = {
  file: { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' },
};
const PROCESSING_JOB = createScanJob({ state: 'processing' });

function failRequest() {
  throw new TypeError('Network request failed');
}

const runTimers = () => jest.advanceTimersByTimeAsync(5_000);

const getStatuses = store => store.getState().scans.map(getScanStatus);

/** `routes` holds one mock for each request, which a test may override. */
async function signInWithScanServer() {
  const phone = createTestPhone();
  const respondWith = body => jest.fn(() => Response.json(body));
  const routes = {
    'POST /media': respondWith({ fileRef: 'file' }),
    'POST /scan-jobs': respondWith(PROCESSING_JOB),
    'POST /scan-jobs/job/retry': respondWith(PROCESSING_JOB),
    'GET /scan-jobs': respondWith([PROCESSING_JOB]),
    'GET /scan-jobs/job': respondWith(createScanJob()),
    'DELETE /scan-jobs/job': jest.fn(() => new Response(null, { status: 204 })),
  };
  phone.services.network.createUploadBody = async () => new FormData();
  phone.server.intercept = ({ method, url }) =>
    routes[`${method} ${new URL(url).pathname}`]?.();
  const { store, flush, signOut } = await phone.signIn();
  jest.useFakeTimers();
  return { phone, routes, store, flush, signOut };
}

afterEach(() => jest.useRealTimers());

it('keeps polling through a network failure', async () => {
  const { routes, store } = await signInWithScanServer();
  routes['GET /scan-jobs/job'].mockImplementationOnce(failRequest);

  store.dispatch(startScan('receipt', PHOTO));
  await runTimers();

  expect(getStatuses(store)).toEqual(['ready']);
});

it('stops polling a job that the server deleted', async () => {
  const { routes, store } = await signInWithScanServer();
  routes['GET /scan-jobs/job'].mockImplementation(() =>
    createErrorResponse(404, 'not_found'),
  );

  store.dispatch(startScan('receipt', PHOTO));
  await runTimers();

  expect(routes['GET /scan-jobs/job']).toHaveBeenCalledTimes(1);
});

it('retries without a second upload when only the job request failed', async () => {
  const { routes, store } = await signInWithScanServer();
  routes['POST /scan-jobs'].mockImplementationOnce(failRequest);
  const scanId = store.dispatch(startScan('receipt', PHOTO));
  await runTimers();

  store.dispatch(retryScan(scanId));
  await runTimers();

  expect(getStatuses(store)).toEqual(['ready']);
  expect(routes['POST /media']).toHaveBeenCalledTimes(1);
});

it('restarts a failed job once when retry is tapped twice', async () => {
  const { routes, store } = await signInWithScanServer();
  routes['GET /scan-jobs/job'].mockImplementationOnce(() =>
    Response.json(
      createScanJob({ state: 'failed', error: 'recognition_failed' }),
    ),
  );
  const scanId = store.dispatch(startScan('receipt', PHOTO));
  await runTimers();

  store.dispatch(retryScan(scanId));
  store.dispatch(retryScan(scanId));
  await runTimers();

  expect(getStatuses(store)).toEqual(['ready']);
  expect(routes['POST /scan-jobs/job/retry']).toHaveBeenCalledTimes(1);
});

it('starts no job for a scan cancelled during its upload', async () => {
  const { routes, store } = await signInWithScanServer();

  store.dispatch(dismissScan(store.dispatch(startScan('receipt', PHOTO))));
  await runTimers();

  expect(routes['POST /scan-jobs']).not.toHaveBeenCalled();
});

it('deletes the job of a scan cancelled while the job was being created', async () => {
  const { routes, store } = await signInWithScanServer();

  const scanId = store.dispatch(startScan('voice', { transcript: 'milk' }));
  store.dispatch(dismissScan(scanId));
  await runTimers();

  expect(routes['DELETE /scan-jobs/job']).toHaveBeenCalledTimes(1);
});

it('resumes polling a job that the server lists', async () => {
  const { store } = await signInWithScanServer();

  store.dispatch(restoreScans());
  await runTimers();

  expect(getStatuses(store)).toEqual(['ready']);
});

it('shows a job once when the server lists it before its response arrives', async () => {
  const { store } = await signInWithScanServer();

  store.dispatch(restoreScans());
  store.dispatch(startScan('receipt', PHOTO));
  await runTimers();

  expect(getStatuses(store)).toEqual(['ready']);
});

it('drops a scan that another phone dismissed', async () => {
  const { routes, store } = await signInWithScanServer();
  store.dispatch(startScan('receipt', PHOTO));
  await runTimers();
  routes['GET /scan-jobs'].mockImplementation(() => Response.json([]));

  store.dispatch(restoreScans());
  await runTimers();

  expect(getStatuses(store)).toEqual([]);
});

it('deletes after a restart, and never offers again, a scan dismissed offline', async () => {
  const { phone, routes, store, flush } = await signInWithScanServer();
  const scanId = store.dispatch(startScan('receipt', PHOTO));
  await runTimers();
  routes['DELETE /scan-jobs/job'].mockImplementationOnce(failRequest);
  store.dispatch(dismissScan(scanId));
  await runTimers();
  await flush();

  const { store: nextStore } = await phone.launch();
  nextStore.dispatch(restoreScans());
  await runTimers();

  expect(getStatuses(nextStore)).toEqual([]);
  expect(routes['DELETE /scan-jobs/job']).toHaveBeenCalledTimes(2);
});

describe("the phone's copy of a photo", () => {
  async function startPhotoScan({ isUploadFailing }) {
    const context = await signInWithScanServer();
    if (isUploadFailing) {
      context.routes['POST /media'].mockImplementation(failRequest);
    }
    const scanId = context.store.dispatch(startScan('checkup', PHOTO));
    await runTimers();
    return { ...context, ...context.phone.services.system, scanId };
  }

  it('is deleted after the upload', async () => {
    const { deleteTemporaryFile } = await startPhotoScan({
      isUploadFailing: false,
    });

    expect(deleteTemporaryFile).toHaveBeenCalledWith(PHOTO.file);
  });

  it('is kept for a retry when the upload fails', async () => {
    const { deleteTemporaryFile } = await startPhotoScan({
      isUploadFailing: true,
    });

    expect(deleteTemporaryFile).not.toHaveBeenCalled();
  });

  it('is deleted when the scan is dismissed', async () => {
    const { store, scanId, deleteTemporaryFile } = await startPhotoScan({
      isUploadFailing: true,
    });

    store.dispatch(dismissScan(scanId));

    expect(deleteTemporaryFile).toHaveBeenCalledWith(PHOTO.file);
  });
});
