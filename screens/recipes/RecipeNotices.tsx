import CloudOff from 'lucide-react-native/icons/cloud-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../hooks/useStore';
import type { RecipeRunState } from '../../services/api/generated';
import { selectIsOnline } from '../../store/device';

export function OfflineNotice() {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : (
    <Notice icon={CloudOff} tone="warning" message={t('recipes.offline')} />
  );
}

/** Explains the suggestions below it: why a run left them unchanged, and that they are tuned. */
export function SuggestionNotices({
  runState,
  isTuned,
}: {
  runState: RecipeRunState | null;
  isTuned: boolean;
}) {
  const { t } = useTranslation();
  const isUnchanged =
    runState !== null && runState !== 'ready' && runState !== 'processing';
  return (
    <>
      {isUnchanged && (
        <Notice
          icon={Info}
          tone="warning"
          message={t(`recipes.run.${runState}.message`)}
        />
      )}
      {isTuned && (
        <Notice
          icon={HeartPulse}
          tone="info"
          message={`${t('recipes.health.tuned')} ${t('health.disclaimer')}`}
        />
      )}
    </>
  );
}
