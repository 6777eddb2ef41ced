import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { createSpeech } from './speech';

jest.mock('@react-native-voice/voice', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  destroy: jest.fn(),
  isAvailable: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    microphonePermissionStatus: 'not-determined',
    requestMicrophonePermission: jest.fn(),
  },
}));

const handlers = { onTranscript: jest.fn(), onError: jest.fn() };

async function startSpeech(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const speech = createSpeech();
  await speech.start('en-US', handlers);
  return speech;
}

beforeEach(() => {
  jest.useFakeTimers();
  Voice.start.mockResolvedValue();
  Voice.stop.mockResolvedValue();
  Voice.destroy.mockResolvedValue();
  Voice.isAvailable.mockResolvedValue(true);
  VisionCamera.requestMicrophonePermission.mockResolvedValue(true);
});

test('records nothing when the microphone is denied', async () => {
  VisionCamera.requestMicrophonePermission.mockResolvedValue(false);

  await startSpeech('android');

  expect(handlers.onError).toHaveBeenCalledWith('denied');
  expect(Voice.start).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'denied'],
  ['android', 'unavailable'],
])(
  'reports an unavailable recognizer on %s as %s',
  async (platform, expectedReason) => {
    Voice.isAvailable.mockResolvedValue(false);

    await startSpeech(platform);

    expect(handlers.onError).toHaveBeenCalledWith(expectedReason);
  },
);

test('records nothing when the button is released during the permission prompt', async () => {
  const speech = createSpeech();

  await Promise.all([speech.start('en-US', handlers), speech.stop()]);

  expect(Voice.start).not.toHaveBeenCalled();
});

test('reports a recognizer that fails to start', async () => {
  Voice.start.mockRejectedValue(new Error('busy'));

  await startSpeech('android');

  expect(handlers.onError).toHaveBeenCalledWith('failed');
});

test('joins what is said before and after a pause on Android', async () => {
  await startSpeech('android');

  Voice.onSpeechResults({ value: ['two onions'] });
  Voice.onSpeechPartialResults({ value: ['and milk'] });

  expect(Voice.start).toHaveBeenCalledTimes(2);
  expect(handlers.onTranscript).toHaveBeenLastCalledWith('two onions and milk');
});

test('waits for the final result on Android', async () => {
  const speech = await startSpeech('android');
  Voice.onSpeechPartialResults({ value: ['to on'] });

  const transcript = speech.stop();
  Voice.onSpeechResults({ value: ['two onions'] });

  expect(await transcript).toBe('two onions');
});

test('waits for the final result on iOS', async () => {
  const speech = await startSpeech('ios');
  Voice.onSpeechPartialResults({ value: ['to on'] });

  const transcript = speech.stop();
  Voice.onSpeechPartialResults({ value: ['two onions'] });
  Voice.onSpeechEnd({});

  expect(await transcript).toBe('two onions');
});

test('returns the partial result when the final one times out', async () => {
  const speech = await startSpeech('ios');
  Voice.onSpeechPartialResults({ value: ['milk'] });

  const transcript = speech.stop();
  await jest.runAllTimersAsync();

  expect(await transcript).toBe('milk');
});

test.each([
  ['android', '7/No match'],
  ['ios', '1110/No speech detected'],
])('treats silence on %s as an empty transcript', async (platform, message) => {
  const speech = await startSpeech(platform);

  const transcript = speech.stop();
  Voice.onSpeechError({ error: { message } });

  expect(await transcript).toBe('');
  expect(handlers.onError).not.toHaveBeenCalled();
});

test('reports a failure while the user speaks', async () => {
  await startSpeech('android');

  Voice.onSpeechError({ error: { message: '2/Network error' } });

  expect(handlers.onError).toHaveBeenCalledWith('failed');
});

test('keeps the transcript when the recognizer fails after the button is released', async () => {
  const speech = await startSpeech('android');
  Voice.onSpeechPartialResults({ value: ['milk'] });

  const transcript = speech.stop();
  Voice.onSpeechError({ error: { message: '5/Client side error' } });

  expect(await transcript).toBe('milk');
  expect(handlers.onError).not.toHaveBeenCalled();
});

test('ignores results after cancellation', async () => {
  const speech = await startSpeech('android');

  await speech.cancel();
  Voice.onSpeechResults({ value: ['milk'] });

  expect(handlers.onTranscript).not.toHaveBeenCalled();
});
