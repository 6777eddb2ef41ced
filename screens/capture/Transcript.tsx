import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { PictureScene } from '../../components/PictureScene';
import { Typography } from '../../components/Typography';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { SoundWave } from './SoundWave';
import type { Dictation } from './useDictation';

/** A long transcript shows only its end, so that the newest words stay in view. */
const VISIBLE_TRANSCRIPT_LENGTH = 90;

/** The words heard so far, or the prompt while there are none. */
export function Transcript({ dictation }: { dictation: Dictation }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { phase, transcript, failure } = dictation;
  if (phase === 'idle' && transcript === '') {
    return (
      <View className="grow justify-center gap-3">
        {!isShortScreen && (
          <PictureScene
            picture="basket"
            sidePictures={['glass_of_milk', 'egg', 'poultry_leg', 'carrot']}
            tone="primary"
            height={160}
            className="mb-4 rounded-card"
          />
        )}
        <Typography role="heading" variant="display" className="text-center">
          {t('capture.voice.prompt')}
        </Typography>
        {failure === 'silent' || failure === 'failed' ? (
          <Notice
            icon={CircleAlert}
            tone="warning"
            message={t(`capture.voice.${failure}`)}
          />
        ) : (
          <Typography color="foreground-muted" className="text-center">
            {t('capture.voice.example')}
          </Typography>
        )}
      </View>
    );
  }
  const characters = [...transcript];
  return (
    <View className="grow items-center justify-center gap-3">
      <Typography color="foreground-muted">
        {t('capture.voice.listening')}
      </Typography>
      <Typography
        variant={isShortScreen ? 'title' : 'display'}
        className="text-center"
      >
        {characters.length > VISIBLE_TRANSCRIPT_LENGTH
          ? `…${characters.slice(-VISIBLE_TRANSCRIPT_LENGTH).join('')}`
          : transcript}
      </Typography>
      <SoundWave />
    </View>
  );
}
