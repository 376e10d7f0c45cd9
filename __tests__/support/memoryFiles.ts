/** A device's files, with `capacity` bytes of room. */
export function memoryFiles(capacity = 1e10) {
  const all = new Map<string, { bytes: Uint8Array; writtenAt: number }>();
  const under = (folder: string) => [...all].filter(([path]) => path.startsWith(`${folder}/`));
  let clock = 0;
  return {
    all,
    read: async (path: string) => all.get(path)?.bytes,
    write: async (path: string, bytes: Uint8Array) =>
      void all.set(path, { bytes, writtenAt: ++clock }),
    list: async (folder: string) =>
      under(folder)
        .map(([path, { bytes, writtenAt }]) => ({
          name: path.slice(folder.length + 1),
          size: bytes.length,
          writtenAt,
        }))
        .filter(({ name }) => !name.includes('/')),
    remove: async (path: string) => void all.delete(path),
    removeFolder: async (folder: string) => under(folder).forEach(([path]) => all.delete(path)),
    freeBytes: async () =>
      [...all.values()].reduce((rest, { bytes }) => rest - bytes.length, capacity),
  };
}
