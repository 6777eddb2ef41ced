import { files, readFile } from '../../test-utils/fakeFileAccess';
import {
  deleteAllTemporaryFiles,
  deleteTemporaryFile,
  moveToTemporaryDirectory,
  writeTemporaryFile,
} from './temporaryFiles';

const ORIGINAL = { uri: 'content://downloads/report.pdf', name: 'report.pdf' };

beforeEach(() => files.clear());

function importPhoto(content) {
  files.set('/tmp/1.jpg', content);
  return moveToTemporaryDirectory({
    uri: 'file:///tmp/1.jpg',
    name: 'photo.jpg',
  });
}

test('two photos of one name keep their content', async () => {
  const first = await importPhoto('receipt');
  const second = await importPhoto('fridge');

  expect([readFile(first.uri), readFile(second.uri)]).toEqual([
    'receipt',
    'fridge',
  ]);
});

test("deletes the app's copy of a file", async () => {
  await deleteTemporaryFile(await importPhoto('receipt'));

  expect(files.size).toBe(0);
});

test("neither moves nor deletes the user's original document", async () => {
  files.set(ORIGINAL.uri, 'checkup');

  await deleteTemporaryFile(await moveToTemporaryDirectory(ORIGINAL));

  expect([...files]).toEqual([[ORIGINAL.uri, 'checkup']]);
});

test("deleting all files removes photos and exports, and keeps the libraries' caches", async () => {
  files.set('/cache/bugsnag/report.json', '{}');
  await importPhoto('checkup');
  await writeTemporaryFile('ripely.json', '{}');

  await deleteAllTemporaryFiles();

  expect([...files.keys()]).toEqual(['/cache/bugsnag/report.json']);
});
