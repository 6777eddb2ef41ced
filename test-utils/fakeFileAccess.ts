/** The content of each file, by its absolute path. */
export const files = new Map<string, string>();

const toPath = uri => uri.replace('file://', '');

const listFilesAt = uri =>
  [...files.keys()].filter(path => `${path}/`.startsWith(`${toPath(uri)}/`));

export const readFile = uri => files.get(toPath(uri));

const FileSystem = {
  mkdir: async () => {},
  exists: async uri => listFilesAt(uri).length > 0,
  unlink: async uri => listFilesAt(uri).forEach(path => files.delete(path)),
  async writeFile(uri, content) {
    files.set(toPath(uri), content);
  },
  async mv(source, target) {
    files.set(toPath(target), readFile(source));
    files.delete(toPath(source));
  },
};

/** The part of `react-native-file-access` that the app uses. `unlink` is recursive, as on a phone. */
export const fakeFileAccess = { Dirs: { CacheDir: '/cache' }, FileSystem };
