import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { ScrollScreen } from '../../components/Screen';
import { useServices } from '../../hooks/useRuntime';

interface CrashScreenProps {
  error: unknown;
  onRestart(): void;
}

/** Renders outside the navigator and reads no account state, since either may have thrown. */
export function CrashScreen({ error, onRestart }: CrashScreenProps) {
  const { t } = useTranslation();
  const { crashReporter, system } = useServices();

  useEffect(() => {
    crashReporter.reportError(error);
    void system.hideSplashScreen();
  }, [error, crashReporter, system]);

  return (
    <ScrollScreen
      footer={
        <Button
          icon={RotateCcw}
          label={t('account.crash.restart')}
          onPress={onRestart}
        />
      }
    >
      <EmptyView
        picture="pouring_liquid"
        tone="warning"
        title={t('account.crash.title')}
        message={t('account.crash.message')}
      />
    </ScrollScreen>
  );
}
