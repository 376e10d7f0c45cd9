import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileInMaking, FileName } from './fileTypes';

export function startFile({ name, mimeType }: FileName): FileInMaking {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return {
    write: (bytes) => file.write(bytes, { append: true }),
    offer: () => shareAsync(file.uri, { mimeType }),
    discard: () => file.delete(),
  };
}

export async function offerFile({ text, ...name }: FileName & { text: string }): Promise<void> {
  const file = startFile(name);
  file.write(new TextEncoder().encode(text));
  await file.offer();
}

/** The bytes of a file that is bundled with the app. */
export async function readAsset(module: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
