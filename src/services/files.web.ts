import { Asset } from 'expo-asset';

import type { FileInMaking, FileName } from './fileTypes';

const DOWNLOAD_START_MS = 60_000;

function download({ name, mimeType }: FileName, parts: BlobPart[]): Promise<void> {
  const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return Promise.resolve();
}

export function startFile(name: FileName): FileInMaking {
  // The browser keeps blobs outside the page's memory.
  const parts: Blob[] = [];
  return {
    write: (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
    offer: () => download(name, parts),
    discard: () => void parts.splice(0),
  };
}

export const offerFile = ({ text, ...name }: FileName & { text: string }) => download(name, [text]);

export async function readAsset(module: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(module).uri);
  return new Uint8Array(await response.arrayBuffer());
}
