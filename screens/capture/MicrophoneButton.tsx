import clsx from 'clsx';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import type { Dictation } from './useDictation';

const HOLD_DELAY_MS = 200;

/** How far the finger may drift from the button without releasing it. */
const PRESS_RETENTION_OFFSET = 300;

/** Not a `Touchable`, which would stay dimmed during the hold; the ring shows the press. */
export function MicrophoneButton({ dictation }: { dictation: Dictation }) {
  const { t } = useTranslation();
  const { phase } = dictation;
  const isIdle = phase === 'idle';
  return (
    <View className="items-center gap-3">
      <Pressable
        role="button"
        aria-label={t(isIdle ? 'capture.voice.start' : 'capture.voice.stop')}
        onPress={dictation.handleTap}
        onLongPress={dictation.handleHold}
        onPressOut={dictation.handleRelease}
        delayLongPress={HOLD_DELAY_MS}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        className={clsx(
          'rounded-full p-6 active:bg-primary-subtle',
          isIdle ? 'bg-surface-muted' : 'bg-primary-subtle',
        )}
      >
        <View className="h-24 w-24 items-center justify-center rounded-full bg-primary">
          <Icon icon={Mic} size={38} color="on-primary" />
        </View>
      </Pressable>
      <Typography color="foreground-muted" className="min-h-10 text-center">
        {t(`capture.voice.hint.${phase}`)}
      </Typography>
    </View>
  );
}
