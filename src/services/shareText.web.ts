import { setStringAsync } from 'expo-clipboard';

import type { ShareOutcome } from './shareText';

/** Most desktop browsers have no share sheet, so the text goes to the clipboard. */
export async function shareText(text: string): Promise<ShareOutcome> {
  if (!('share' in navigator))
    return (await setStringAsync(text).catch(() => false)) ? 'copied' : 'notShared';
  // A browser rejects when its share sheet is dismissed.
  await navigator.share({ text }).catch(() => undefined);
  return 'offered';
}
