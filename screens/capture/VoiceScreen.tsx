import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { startScan } from '../../store/scanActions';
import { MicrophoneButton } from './MicrophoneButton';
import { SentenceSheet } from './SentenceSheet';
import { Transcript } from './Transcript';
import { useDictation } from './useDictation';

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
  const { failure } = dictation;
  const isBlocked = failure === 'denied' || failure === 'unavailable';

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
          title={t(`capture.voice.${failure}.title`)}
          message={t(`capture.voice.${failure}.message`)}
        >
          {failure === 'denied' && (
            <Button
              label={t('common.openSettings')}
              onPress={() => {
                dictation.clearFailure();
                void system.openSettings();
              }}
            />
          )}
          <Button
            variant={failure === 'denied' ? 'secondary' : 'primary'}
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
