import type { TextFile } from './files';

const DOWNLOAD_START_MS = 60_000;

export function offerFile({ name, mimeType, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return Promise.resolve();
}
