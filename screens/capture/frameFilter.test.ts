import { createFrameFilter } from './frameFilter';

it.each([
  ['a code that stays in view once', 'a:0 a:1000 a:2000 a:3000', 'a'],
  ['a code again after it left the view', 'a:0 a:100 a:1600', 'aa'],
  ['each of two codes that alternate once', 'a:0 b:30 a:60 b:90', 'ab'],
])('accepts %s', (_, frames, expected) => {
  const { acceptFrame } = createFrameFilter();

  const acceptedCodes = frames
    .split(' ')
    .map(frame => frame.split(':'))
    .filter(([code, time]) => acceptFrame(code, Number(time)))
    .map(([code]) => code);

  expect(acceptedCodes).toEqual([...expected]);
});

it('ignores a code that stayed in view while the camera was paused', () => {
  const filter = createFrameFilter();
  filter.acceptFrame('a', 0);

  filter.resume(60_000);

  expect(filter.acceptFrame('a', 60_500)).toBe(false);
});
