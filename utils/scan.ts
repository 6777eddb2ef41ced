import type { ApiErrorCode } from '../services/api/errors';
import type { ScanJob, ScanKind } from '../services/api/generated';
import type { LocalFile } from '../services/types';

export type ScanInput =
  { file: LocalFile } | { fileRef: string } | { transcript: string };

/** One photo, PDF or transcript, from its upload until the user dismisses its result. */
export interface Scan {
  /** Made by the app, or the job's ID for a scan that the server listed. */
  id: string;
  kind: ScanKind;
  /** What the job is created from. Null for a scan that the server listed. */
  input: ScanInput | null;
  job: ScanJob | null;
  /** The failure of the request that uploads, starts or retries the job. */
  requestError: ApiErrorCode | null;
}

/**
 * `failed`: sending the same input again may succeed. `locked`: it may succeed on a paid plan.
 * `rejected`: only another input can succeed.
 */
export type ScanStatus =
  | 'uploading'
  | 'processing'
  | 'ready'
  | 'empty'
  | 'failed'
  | 'locked'
  | 'rejected';

const ERROR_STATUSES: Partial<Record<ApiErrorCode, ScanStatus>> = {
  offline: 'failed',
  server_error: 'failed',
  rate_limited: 'failed',
  recognition_failed: 'failed',
  allowance_exhausted: 'locked',
  premium_required: 'locked',
};

export function getScanError({ requestError, job }: Scan): ApiErrorCode | null {
  return requestError ?? job?.error ?? null;
}

function hasResult({ draftItems, checkup }: ScanJob): boolean {
  return (
    draftItems.length > 0 ||
    Object.values(checkup?.values ?? {}).some(value => value !== null)
  );
}

export function getScanStatus(scan: Scan): ScanStatus {
  const error = getScanError(scan);
  if (error) {
    return ERROR_STATUSES[error] ?? 'rejected';
  }
  if (!scan.job) {
    return scan.kind === 'voice' ? 'processing' : 'uploading';
  }
  if (scan.job.state !== 'ready') {
    return 'processing';
  }
  return hasResult(scan.job) ? 'ready' : 'empty';
}

export function isScanRunning(status: ScanStatus): boolean {
  return status === 'uploading' || status === 'processing';
}

/** Whether the scan has no result and a retry cannot change that. */
export function needsRecapture(status: ScanStatus): boolean {
  return status === 'empty' || status === 'rejected';
}
