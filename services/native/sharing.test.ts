import Share from 'react-native-share';

import { readFile } from '../../test-utils/fakeFileAccess';
import { sharing } from './sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares JSON as a temporary file of the given name', async () => {
  await sharing.shareJsonFile('ripely.json', '{"name":"卵🥚"}');

  const [uri] = Share.open.mock.lastCall[0].urls;
  expect(uri).toMatch(/^file:\/\/\/cache\/ripely-files\/.+\/ripely\.json$/);
  expect(readFile(uri)).toBe('{"name":"卵🥚"}');
});

test.each(['shareText', 'shareJsonFile'])(
  '%s resolves on cancellation',
  async method => {
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
    });

    await expect(sharing[method]('name', 'content')).resolves.toBeUndefined();
  },
);

test('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValue(new Error('no activity'));

  await expect(sharing.shareText('K7MP4X')).rejects.toThrow('no activity');
});
