import { useEffect, useRef, useState } from 'react';

import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useRuntime';
import { LANGUAGE_TAGS } from '../../utils/languages';

/** The server's limit, in code points. */
export const MAX_TRANSCRIPT_LENGTH = 2_000;

/** Leaves room for the words that arrive while the recogniser stops. */
const AUTO_STOP_LENGTH = MAX_TRANSCRIPT_LENGTH - 200;

/** `holding` ends when the finger lifts, and `latched` at the next tap. */
type DictationPhase = 'idle' | 'holding' | 'latched' | 'stopping';

type DictationFailure = 'silent' | 'failed' | 'denied' | 'unavailable';

export type Dictation = ReturnType<typeof useDictation>;

export function useDictation(onComplete: (transcript: string) => void) {
  const { speech } = useServices();
  const language = useLanguage();
  const [phase, setPhaseState] = useState<DictationPhase>('idle');
  const [transcript, setTranscript] = useState('');
  const [failure, setFailure] = useState<DictationFailure | null>(null);
  // The recogniser's callbacks outlive the render that created them.
  const phaseRef = useRef(phase);

  function setPhase(nextPhase: DictationPhase): void {
    phaseRef.current = nextPhase;
    setPhaseState(nextPhase);
  }

  useEffect(
    () => () => {
      phaseRef.current = 'idle';
      void speech.cancel();
    },
    [speech],
  );

  const isListening = () =>
    phaseRef.current === 'holding' || phaseRef.current === 'latched';

  /** What was heard before a failure is still used. */
  async function stopListening(): Promise<void> {
    if (!isListening()) {
      return;
    }
    setPhase('stopping');
    const text = (await speech.stop()).trim();
    // Leaving the screen meanwhile resets the phase.
    if (phaseRef.current === 'stopping') {
      setPhase('idle');
      if (text) {
        onComplete(text);
      } else {
        setTranscript('');
        setFailure(reportedFailure => reportedFailure ?? 'silent');
      }
    }
  }

  function startListening(initialPhase: DictationPhase): void {
    setPhase(initialPhase);
    setTranscript('');
    setFailure(null);
    void speech.start(LANGUAGE_TAGS[language], {
      onTranscript(text) {
        setTranscript(text);
        if (text.length >= AUTO_STOP_LENGTH) {
          void stopListening();
        }
      },
      onError(reason) {
        // A refusal can arrive after the release, because its prompt interrupts the press.
        setFailure(reason);
        void stopListening();
      },
    });
  }

  const toggleListening = (initialPhase: DictationPhase) =>
    phaseRef.current === 'idle'
      ? startListening(initialPhase)
      : stopListening();

  return {
    phase,
    transcript,
    failure,
    clearFailure: () => setFailure(null),
    /** Starts or stops listening. It is also how a screen reader, which cannot hold, dictates. */
    handleTap: () => toggleListening('latched'),
    handleHold: () => toggleListening('holding'),
    handleRelease(): void {
      if (phaseRef.current === 'holding') {
        void stopListening();
      }
    },
  };
}
