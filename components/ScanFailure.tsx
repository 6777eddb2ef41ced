import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getScanError, getScanStatus, type Scan } from '../utils/scan';
import { EmptyView } from './EmptyView';

/** The state of a scan that ended without a result. */
export function ScanFailure({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  const error = getScanError(scan);
  const isMetered = scan.kind === 'receipt' || scan.kind === 'fridge';

  function getContent() {
    if (error === null) {
      return {
        picture: 'magnifying_glass',
        tone: 'primary',
        title: t('capture.scan.empty'),
        message: t(
          isMetered ? 'capture.scan.emptyMetered' : 'capture.scan.emptyHint',
        ),
      } as const;
    }
    if (error === 'offline') {
      return {
        picture: 'cloud',
        tone: 'info',
        title: t('errors.offline'),
        message: t('common.offlineHint'),
      } as const;
    }
    const isLocked = getScanStatus(scan) === 'locked';
    return {
      picture: isLocked ? 'locked' : 'warning',
      tone: 'warning',
      title: t(isLocked ? 'capture.scan.locked' : 'capture.scan.failed'),
      message: t(`errors.${error}`),
    } as const;
  }

  const content = getContent();
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(content.title),
    [content.title],
  );
  return <EmptyView {...content} />;
}
