/** A device's files, with `capacity` bytes of room. */
export function memoryFiles(capacity = 1e10) {
  const all = new Map();
  const under = (folder) => [...all].filter(([path]) => path.startsWith(`${folder}/`));
  let clock = 0;
  return {
    all,
    read: async (path) => all.get(path)?.bytes,
    write: async (path, bytes) => void all.set(path, { bytes, writtenAt: ++clock }),
    list: async (folder) =>
      under(folder)
        .map(([path, { bytes, writtenAt }]) => ({
          name: path.slice(folder.length + 1),
          size: bytes.length,
          writtenAt,
        }))
        .filter(({ name }) => !name.includes('/')),
    remove: async (path) => void all.delete(path),
    removeFolder: async (folder) => under(folder).forEach(([path]) => all.delete(path)),
    freeBytes: async () =>
      [...all.values()].reduce((rest, { bytes }) => rest - bytes.length, capacity),
  };
}
