import type { Speech } from '../../../services/types';
import { createObservable } from '../../standIns/observable';
import { createPanelSetting } from './panelSetting';
import { SAMPLE_SENTENCES } from './samples';

const WORD_INTERVAL_MS = 120;

export const MICROPHONE_CONDITIONS = [
  'working',
  'silent',
  'denied',
  'unavailable',
  'failed',
] as const;

export const microphoneCondition = createPanelSetting<
  (typeof MICROPHONE_CONDITIONS)[number]
>('microphoneCondition', 'working');

/** What the microphone hears. While it is empty, that is the sample of the app's language. */
export const spokenSentence = createPanelSetting<string>('spokenSentence', '');

export const recordingCount = createObservable(0);

let sentence = '';
let timer: ReturnType<typeof setInterval> | undefined;

async function stop(): Promise<string> {
  const transcript = sentence;
  clearInterval(timer);
  sentence = '';
  return transcript;
}

export const speech: Speech = {
  async start(languageTag, { onTranscript, onError }) {
    void stop();
    recordingCount.set(recordingCount.get() + 1);
    const condition = microphoneCondition.get();
    if (condition === 'silent') {
      return;
    }
    if (condition !== 'working') {
      onError(condition);
      return;
    }
    sentence = spokenSentence.get() || (SAMPLE_SENTENCES[languageTag] ?? '');
    const segmenter = new Intl.Segmenter(languageTag, { granularity: 'word' });
    const words = [...segmenter.segment(sentence)];
    timer = setInterval(() => {
      const word = words.shift();
      if (word) {
        onTranscript(sentence.slice(0, word.index + word.segment.length));
      }
    }, WORD_INTERVAL_MS);
  },
  stop,
  async cancel() {
    await stop();
  },
};
