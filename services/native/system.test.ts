import { FileSystem } from 'react-native-file-access';

import { system } from './system';

jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }));
jest.mock('react-native-file-access', () => ({
  FileSystem: { exists: async () => true, unlink: jest.fn() },
}));

test("deletes the app's copy of a file", async () => {
  await system.deleteTemporaryFile({ uri: 'file:///cache/photo.jpg' });

  expect(FileSystem.unlink).toHaveBeenCalledWith('file:///cache/photo.jpg');
});

test("keeps the user's original document", async () => {
  await system.deleteTemporaryFile({ uri: 'content://downloads/report.pdf' });

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});
