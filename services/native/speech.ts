import Voice, {
  type SpeechErrorEvent,
  type SpeechResultsEvent,
} from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import type { Speech, SpeechHandlers } from '../types';

type FailureReason = Parameters<SpeechHandlers['onError']>[0];

/**
 * One press of the microphone button. Android ends recognition at each pause, so a
 * session restarts it and joins the segments.
 */
interface Session {
  languageTag: string;
  handlers: SpeechHandlers;
  segments: string[];
  isRecognizing: boolean;
  /** Set once `stop` waits for the final result. */
  onFinalResult?: () => void;
}

const FINAL_RESULT_TIMEOUT_MS = 3000;

// Error messages start with the platform's code: "7/No match".
// SpeechRecognizer uses 6 and 7 for silence; Apple's recognizer uses 203 and 1110.
const NO_SPEECH_MESSAGE = /^(6|7|203|1110)\//;

function getTranscript({ segments }: Session): string {
  return segments.filter(Boolean).join(' ');
}

async function findStartFailure(): Promise<FailureReason | null> {
  // The voice library has no way to ask for the microphone on iOS; the camera library has.
  const hasMicrophone =
    VisionCamera.microphonePermissionStatus === 'authorized' ||
    (await VisionCamera.requestMicrophonePermission());
  if (!hasMicrophone) {
    return 'denied';
  }
  if (await Voice.isAvailable()) {
    return null;
  }
  // On iOS, `isAvailable` requests and reports the speech recognition permission.
  return Platform.OS === 'ios' ? 'denied' : 'unavailable';
}

export function createSpeech(): Speech {
  let activeSession: Session | null = null;

  async function cancel(): Promise<void> {
    activeSession?.onFinalResult?.();
    activeSession = null;
    await Voice.destroy();
  }

  /** Keeps the session, so that `stop` still returns what was recognized. */
  function failSession(session: Session, reason: FailureReason): void {
    session.isRecognizing = false;
    if (session.onFinalResult && getTranscript(session)) {
      session.onFinalResult();
    } else if (session === activeSession) {
      session.handlers.onError(reason);
      session.onFinalResult?.();
    }
  }

  async function startSegment(session: Session): Promise<void> {
    session.segments.push('');
    session.isRecognizing = true;
    await Voice.start(session.languageTag).catch(() =>
      failSession(session, 'failed'),
    );
  }

  function updateSegment({ value }: SpeechResultsEvent): void {
    const text = value?.[0];
    if (activeSession?.isRecognizing && text) {
      activeSession.segments.splice(-1, 1, text);
      activeSession.handlers.onTranscript(getTranscript(activeSession));
    }
  }

  function endSegment(): void {
    if (!activeSession?.isRecognizing) {
      return;
    }
    activeSession.isRecognizing = false;
    if (activeSession.onFinalResult) {
      activeSession.onFinalResult();
    } else if (Platform.OS === 'android') {
      void startSegment(activeSession);
    }
  }

  Voice.onSpeechPartialResults = updateSegment;
  if (Platform.OS === 'android') {
    // Android sends `onSpeechEnd` before the final result.
    Voice.onSpeechResults = event => {
      updateSegment(event);
      endSegment();
    };
  } else {
    Voice.onSpeechEnd = endSegment;
  }
  Voice.onSpeechError = ({ error }: SpeechErrorEvent) => {
    if (NO_SPEECH_MESSAGE.test(error?.message ?? '')) {
      endSegment();
    } else if (activeSession?.isRecognizing) {
      failSession(activeSession, 'failed');
    }
  };

  async function start(
    languageTag: string,
    handlers: SpeechHandlers,
  ): Promise<void> {
    const session: Session = {
      languageTag,
      handlers,
      segments: [],
      isRecognizing: false,
    };
    activeSession = session;
    const failure = await Voice.destroy()
      .then(findStartFailure)
      .catch(() => 'failed' as const);
    if (failure) {
      handlers.onError(failure);
    } else if (session === activeSession) {
      // The user releases the button to answer a permission prompt, which ends the session.
      await startSegment(session);
    }
  }

  function waitForFinalResult(session: Session): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(resolve, FINAL_RESULT_TIMEOUT_MS);
      session.onFinalResult = () => {
        clearTimeout(timer);
        resolve();
      };
      Voice.stop().catch(session.onFinalResult);
    });
  }

  async function stop(): Promise<string> {
    const session = activeSession;
    if (!session) {
      return '';
    }
    if (session.isRecognizing) {
      await waitForFinalResult(session);
    }
    if (session === activeSession) {
      await cancel();
    }
    return getTranscript(session);
  }

  return { start, stop, cancel };
}
