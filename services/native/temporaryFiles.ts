import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';

import type { LocalFile } from '../types';

/** Holds every photo, PDF and export, so that one deletion also covers those of a killed process. */
const ROOT_DIRECTORY = `${Dirs.CacheDir}/ripely-files`;

/** Android's document picker returns the user's original, as a content:// URI. */
const isAppCopy = (file: LocalFile) => file.uri.startsWith('file://');

async function createFileUri(fileName: string): Promise<string> {
  const directory = `${ROOT_DIRECTORY}/${createUuid()}`;
  await FileSystem.mkdir(directory);
  return `file://${directory}/${fileName}`;
}

async function deleteIfExists(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

/** Moves the copy that a camera or picker library wrote into `ROOT_DIRECTORY`. */
export async function moveToTemporaryDirectory(
  file: LocalFile,
): Promise<LocalFile> {
  if (!isAppCopy(file)) {
    return file;
  }
  const uri = await createFileUri(file.name);
  await FileSystem.mv(file.uri, uri);
  return { ...file, uri };
}

/** Resolves to the URI of the new UTF-8 file. */
export async function writeTemporaryFile(
  fileName: string,
  content: string,
): Promise<string> {
  const uri = await createFileUri(fileName);
  await FileSystem.writeFile(uri, content);
  return uri;
}

export async function deleteTemporaryFile(file: LocalFile): Promise<void> {
  if (isAppCopy(file)) {
    await deleteIfExists(file.uri);
  }
}

export function deleteAllTemporaryFiles(): Promise<void> {
  return deleteIfExists(ROOT_DIRECTORY);
}
