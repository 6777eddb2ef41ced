import { v4 as createUuid } from 'uuid';

import { getErrorCode, isRetryableError } from '../services/api/errors';
import {
  api,
  type BodyUploadMedia,
  type ScanJob,
  type ScanKind,
} from '../services/api/generated';
import type { LocalFile } from '../services/types';
import {
  getScanStatus,
  isScanRunning,
  type Scan,
  type ScanInput,
} from '../utils/scan';
import { jobDismissed, jobsDeleted } from './dismissedJobs';
import { UNCACHED, UNTRACKED } from './requestOptions';
import {
  scanChanged,
  scansAdded,
  scansRemoved,
  selectScan,
  selectScans,
} from './scans';
import type { AppThunk } from './types';

const FIRST_POLL_DELAY_MS = 150;
const MAX_POLL_DELAY_MS = 2_000;
const POLL_DELAY_FACTOR = 1.2;

const { endpoints } = api;

const uploadFile =
  (file: LocalFile): AppThunk<Promise<string>> =>
  async (dispatch, _, { network }) => {
    // The generated type describes the multipart fields; the request takes the encoded form.
    const bodyUploadMedia = (await network.createUploadBody(
      file,
    )) as unknown as BodyUploadMedia;
    const { fileRef } = await dispatch(
      endpoints.uploadMedia.initiate({ bodyUploadMedia }, UNTRACKED),
    ).unwrap();
    return fileRef;
  };

/** Deletes the photo or PDF of a scan that still has one: it may show health results. */
const deleteInputFile =
  (input: ScanInput | null | undefined): AppThunk =>
  (_dispatch, _getState, { system, crashReporter }) => {
    if (input && 'file' in input) {
      system.deleteTemporaryFile(input.file).catch(crashReporter.reportError);
    }
  };

/** Resolves to null when the scan was dismissed during its upload. */
const createJob =
  ({ id, kind }: Scan, input: ScanInput): AppThunk<Promise<ScanJob | null>> =>
  async (dispatch, getState) => {
    const source =
      'file' in input
        ? { fileRef: await dispatch(uploadFile(input.file)) }
        : input;
    if (!selectScan(getState(), id)) {
      return null;
    }
    // A retry sends the same fileRef, for which the server never starts a second job.
    dispatch(scanChanged({ id, input: source }));
    dispatch(deleteInputFile(input));
    return dispatch(
      endpoints.createScanJob.initiate(
        { scanJobInput: { kind, ...source } },
        UNTRACKED,
      ),
    ).unwrap();
  };

/** Continues through network failures, until the job ends or the scan is dismissed. */
const pollJob =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    for (
      let delayMs = FIRST_POLL_DELAY_MS;
      ;
      delayMs = Math.min(delayMs * POLL_DELAY_FACTOR, MAX_POLL_DELAY_MS)
    ) {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
      const scan = selectScan(getState(), id);
      if (!scan?.job || getScanStatus(scan) !== 'processing') {
        return;
      }
      const { data, error } = await dispatch(
        endpoints.getScanJob.initiate({ jobId: scan.job.id }, UNCACHED),
      );
      if (!error) {
        dispatch(scanChanged({ id, job: data }));
      } else if (!isRetryableError(error)) {
        dispatch(scanChanged({ id, requestError: getErrorCode(error) }));
      }
    }
  };

/** `restoreScans` repeats a deletion that fails. */
const deleteJob =
  (jobId: string): AppThunk =>
  dispatch => {
    void dispatch(endpoints.dismissScanJob.initiate({ jobId }, UNTRACKED));
  };

const dismissJob =
  (jobId: string): AppThunk =>
  dispatch => {
    dispatch(jobDismissed(jobId));
    dispatch(deleteJob(jobId));
  };

const runScan =
  (scan: Scan): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { id, input, job: failedJob } = scan;
    try {
      const job = failedJob
        ? await dispatch(
            endpoints.retryScanJob.initiate({ jobId: failedJob.id }, UNTRACKED),
          ).unwrap()
        : input && (await dispatch(createJob(scan, input)));
      if (selectScan(getState(), id)) {
        dispatch(scanChanged({ id, job }));
        await dispatch(pollJob(id));
      } else if (job) {
        dispatch(dismissJob(job.id));
      }
    } catch (error) {
      dispatch(scanChanged({ id, requestError: getErrorCode(error) }));
    }
  };

/** Returns the scan's ID at once. The upload and polling continue whichever screen is open. */
export const startScan =
  (kind: ScanKind, input: ScanInput): AppThunk<string> =>
  dispatch => {
    const id = createUuid();
    const scan: Scan = { id, kind, input, job: null, requestError: null };
    dispatch(scansAdded([scan]));
    void dispatch(runScan(scan));
    return id;
  };

export const retryScan =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const scan = selectScan(getState(), id);
    if (scan && !isScanRunning(getScanStatus(scan))) {
      dispatch(
        scanChanged({
          id,
          requestError: null,
          job: scan.job && { ...scan.job, state: 'processing', error: null },
        }),
      );
      void dispatch(runScan(scan));
    }
  };

/** Cancels a running scan, or discards the result of a finished one. */
export const dismissScan =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const { job, input } = selectScan(getState(), id) ?? {};
    dispatch(scansRemoved([id]));
    dispatch(deleteInputFile(input));
    if (job) {
      dispatch(dismissJob(job.id));
    }
  };

/** Adopts the jobs of an earlier launch or another phone, and drops those that the server deleted. */
export const restoreScans =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const earlierScans = selectScans(getState());
    const earlierDismissedIds = getState().dismissedJobs.jobIds;
    const { data: jobs, error } = await dispatch(
      endpoints.listScanJobs.initiate(undefined, UNCACHED),
    );
    if (error || !jobs) {
      return;
    }
    const isListed = (jobId: string) => jobs.some(job => job.id === jobId);
    const deletedScans = earlierScans.filter(
      ({ job }) => job && !isListed(job.id),
    );
    dispatch(scansRemoved(deletedScans.map(scan => scan.id)));
    dispatch(jobsDeleted(earlierDismissedIds.filter(id => !isListed(id))));
    earlierDismissedIds.filter(isListed).forEach(id => dispatch(deleteJob(id)));

    const knownJobIds = [
      ...getState().dismissedJobs.jobIds,
      ...selectScans(getState()).map(scan => scan.job?.id),
    ];
    const restoredScans = jobs
      .filter(job => !knownJobIds.includes(job.id))
      .map((job): Scan => ({
        id: job.id,
        kind: job.kind,
        input: null,
        job,
        requestError: null,
      }));
    dispatch(scansAdded(restoredScans));
    restoredScans.forEach(scan => dispatch(pollJob(scan.id)));
  };
