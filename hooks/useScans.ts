import { useEffect, useState } from 'react';

import type { ScanKind } from '../services/api/generated';
import { selectIsOnline } from '../store/device';
import { restoreScans } from '../store/scanActions';
import { selectScan, selectScans } from '../store/scans';
import type { Scan } from '../utils/scan';
import { useIsForeground } from './useIsForeground';
import { useAppDispatch, useAppSelector } from './useStore';

/** Keeps returning a dismissed scan, so that its screen is unchanged while it animates out. */
export function useScan(scanId: string): Scan | undefined {
  const scan = useAppSelector(state => selectScan(state, scanId));
  const [latestScan, setLatestScan] = useState(scan);
  if (scan && scan !== latestScan) {
    setLatestScan(scan);
  }
  return scan ?? latestScan;
}

/** Returns the scans of `kinds` that are not dismissed, including those of an earlier launch. */
export function usePendingScans<Kind extends ScanKind>(
  kinds: Kind[],
): (Scan & { kind: Kind })[] {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isOnline && isForeground) {
      void dispatch(restoreScans());
    }
  }, [isOnline, isForeground, dispatch]);

  return useAppSelector(selectScans).filter(
    (scan): scan is Scan & { kind: Kind } =>
      kinds.some(kind => kind === scan.kind),
  );
}
