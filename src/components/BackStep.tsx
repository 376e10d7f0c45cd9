import { useAndroidBack } from './useAndroidBack';
import { useBrowserBack } from './useBrowserBack';

/** While mounted, the browser's and Android's Back do this instead of leaving the screen. */
export function BackStep({ onBack }: { onBack: () => void }) {
  useBrowserBack(onBack);
  useAndroidBack(true, onBack);
  return null;
}
