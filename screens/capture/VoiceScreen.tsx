import clsx from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PictureScene } from '../../components/PictureScene';
import { ScrollScreen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { startScan } from '../../store/scanActions';
import { SentenceSheet } from './SentenceSheet';
import { SoundWave } from './SoundWave';
import { useDictation, type Dictation } from './useDictation';

/** A long transcript shows only its end, so that the newest words stay in view. */
const VISIBLE_TRANSCRIPT_LENGTH = 90;

const HOLD_DELAY_MS = 200;

/** How far the finger may drift from the button without releasing it. */
const PRESS_RETENTION_OFFSET = 300;

function Transcript({ dictation }: { dictation: Dictation }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { phase, transcript, problem } = dictation;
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
        {problem === 'silent' || problem === 'failed' ? (
          <Notice
            icon={CircleAlert}
            tone="warning"
            message={t(`capture.voice.${problem}`)}
          />
        ) : (
          <Typography color="foreground-muted" className="px-6 text-center">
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

/** Not a `Touchable`, which would stay dimmed during the hold; the ring shows the press. */
function MicrophoneButton({ dictation }: { dictation: Dictation }) {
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

export function VoiceScreen({ navigation }: ScreenProps<'Voice'>) {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const [isTyping, setIsTyping] = useState(false);

  const submitTranscript = (transcript: string) =>
    navigation.replace('Scan', {
      scanId: dispatch(startScan('voice', { transcript })),
    });

  const dictation = useDictation(submitTranscript);
  const { problem } = dictation;
  const isBlocked = problem === 'denied' || problem === 'unavailable';

  return (
    <ScrollScreen
      header={
        <TopBar
          title={t('capture.kind.voice')}
          action={
            !isBlocked && (
              <IconButton
                icon={Keyboard}
                label={t('capture.voice.type')}
                isDisabled={dictation.phase !== 'idle'}
                onPress={() => setIsTyping(true)}
              />
            )
          }
        />
      }
      footer={!isBlocked && <MicrophoneButton dictation={dictation} />}
    >
      {isBlocked ? (
        <EmptyView
          picture="microphone"
          tone="info"
          title={t(`capture.voice.${problem}.title`)}
          message={t(`capture.voice.${problem}.message`)}
        >
          {problem === 'denied' && (
            <Button
              label={t('common.openSettings')}
              onPress={() => {
                dictation.clearProblem();
                void system.openSettings();
              }}
            />
          )}
          <Button
            variant={problem === 'denied' ? 'secondary' : 'primary'}
            icon={Keyboard}
            label={t('capture.voice.type')}
            onPress={() => setIsTyping(true)}
          />
          <TextButton
            label={t('capture.addByHand')}
            onPress={() => navigation.replace('ItemForm')}
          />
        </EmptyView>
      ) : (
        <Transcript dictation={dictation} />
      )}
      <SentenceSheet
        isOpen={isTyping}
        onClose={() => setIsTyping(false)}
        onSubmit={submitTranscript}
      />
    </ScrollScreen>
  );
}
