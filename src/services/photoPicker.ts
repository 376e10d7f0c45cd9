import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const LONG_SIDE_PX = 720;
const JPEG_QUALITY = 0.8;

/**
 * Lets the user choose a photo, and gives it as a data URI, or null if they chose none.
 * Only its pixels are encoded again, which leaves behind the metadata and the position in it.
 */
export async function pickPhoto(): Promise<string | null> {
  const [chosen] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  if (!chosen) return null;
  const editor = ImageManipulator.manipulate(chosen.uri);
  // Measured once upright: the picker may report the size from before the turn.
  const upright = await editor.renderAsync();
  const { width, height } = upright;
  upright.release();
  if (Math.max(width, height) > LONG_SIDE_PX) {
    editor.resize(width > height ? { width: LONG_SIDE_PX } : { height: LONG_SIDE_PX });
  }
  const scaled = await editor.renderAsync();
  const { base64 } = await scaled.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  scaled.release();
  editor.release();
  return `data:image/jpeg;base64,${base64}`;
}
