import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from './fileTypes';

const UNFINISHED = '.part';

const fileAt = (path: string) => new File(Paths.document, path);
const folderAt = (path: string) => new Directory(Paths.document, path);

export const files: Files = {
  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.bytes() : undefined;
  },
  async write(path, bytes) {
    // Under another name first, so that a kill leaves no half of a file.
    const file = fileAt(path + UNFINISHED);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await file.move(fileAt(path), { overwrite: true });
  },
  list: (path) =>
    Promise.resolve(folderAt(path)).then((folder) =>
      (folder.exists ? folder.list() : [])
        .filter((entry) => entry instanceof File)
        .filter(({ name }) => !name.endsWith(UNFINISHED))
        .map(({ name, size, lastModified }) => ({ name, size, writtenAt: lastModified ?? 0 })),
    ),
  remove: (path) =>
    Promise.resolve(fileAt(path)).then((file) => (file.exists ? file.delete() : undefined)),
  removeFolder: (path) =>
    Promise.resolve(folderAt(path)).then((folder) => (folder.exists ? folder.delete() : undefined)),
  freeBytes: () => Promise.resolve(Paths.availableDiskSpace),
};
