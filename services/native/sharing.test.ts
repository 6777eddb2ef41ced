import Share from 'react-native-share';

import { sharing } from './sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares JSON as a UTF-8 file', async () => {
  await sharing.shareJsonFile('ripely.json', '{"name":"卵🥚"}');

  const [{ urls, filenames }] = Share.open.mock.lastCall;
  expect(Buffer.from(urls[0].split(',')[1], 'base64').toString()).toBe(
    '{"name":"卵🥚"}',
  );
  expect(filenames).toEqual(['ripely.json']);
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
