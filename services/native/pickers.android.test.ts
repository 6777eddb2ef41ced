import { readFileSync } from 'node:fs';

const UTILS_PATH =
  'node_modules/react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java';

// Java does not run in Jest, so this checks the installed source that the patch changes.
test('the photo picker does not copy a photo to look up its original path', () => {
  const [method] = readFileSync(UTILS_PATH, 'utf8').match(
    /static String getOriginalFilePath.*?return originPath;/s,
  );

  expect(method).not.toContain('getAppSpecificStorageUri');
});
