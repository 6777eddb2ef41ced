import { act, renderHook } from '@testing-library/react-native';

import { RuntimeContext } from '../../hooks/useRuntime';
import { useDictation } from './useDictation';

function renderDictation(finalTranscript = 'six eggs') {
  const speech = {
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => finalTranscript),
    cancel: jest.fn(async () => {}),
  };
  const runtime = { services: { speech } };
  const onComplete = jest.fn();
  const { result, unmount } = renderHook(() => useDictation(onComplete), {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>{children}</RuntimeContext>
    ),
  });
  const tap = () => act(async () => result.current.handleTap());
  async function holdAndRelease() {
    await act(async () => result.current.handleHold());
    await act(async () => result.current.handleRelease());
  }
  const getHandlers = () => speech.start.mock.lastCall[1];
  return {
    result,
    unmount,
    speech,
    onComplete,
    tap,
    holdAndRelease,
    getHandlers,
  };
}

it('completes when a hold is released', async () => {
  const { holdAndRelease, onComplete } = renderDictation();

  await holdAndRelease();

  expect(onComplete.mock.calls).toEqual([['six eggs']]);
});

it('keeps listening after a tap', async () => {
  const { tap, result } = renderDictation();

  await tap();

  expect(result.current.phase).toBe('latched');
});

it('completes at the second tap', async () => {
  const { tap, onComplete } = renderDictation();

  await tap();
  await tap();

  expect(onComplete.mock.calls).toEqual([['six eggs']]);
});

it('reports silence when nothing was heard', async () => {
  const { holdAndRelease, result } = renderDictation(' ');

  await holdAndRelease();

  expect(result.current.failure).toBe('silent');
});

it('clears a partial transcript that the recogniser withdraws', async () => {
  const { tap, result, getHandlers } = renderDictation('');
  await tap();
  await act(async () => getHandlers().onTranscript('um'));

  await tap();

  expect(result.current.transcript).toBe('');
});

it('reports a refusal that arrives after the release', async () => {
  const { holdAndRelease, result, getHandlers } = renderDictation('');
  await holdAndRelease();

  await act(async () => getHandlers().onError('denied'));

  expect(result.current.failure).toBe('denied');
});

it('uses what was heard before the recogniser failed', async () => {
  const { tap, onComplete, getHandlers } = renderDictation();
  await tap();

  await act(async () => getHandlers().onError('failed'));

  expect(onComplete.mock.calls).toEqual([['six eggs']]);
});

it('stops before the transcript exceeds the limit of the server', async () => {
  const { tap, onComplete, getHandlers } = renderDictation();
  await tap();

  await act(async () => getHandlers().onTranscript('egg '.repeat(450)));

  expect(onComplete).toHaveBeenCalledTimes(1);
});

it('turns the microphone off on unmount', async () => {
  const { tap, unmount, speech } = renderDictation();
  await tap();

  unmount();

  expect(speech.cancel).toHaveBeenCalledTimes(1);
});
