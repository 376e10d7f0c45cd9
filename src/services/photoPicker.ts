import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { LIMITS } from '@/domain/limits';

import {
  JPEG_QUALITY,
  LONG_SIDE_PX,
  PhotoError,
  type PhotoSource,
  type PickPhotos,
} from './photoTypes';

/** Android would make the transparent parts black in a JPEG, so these stay PNGs, shown on white. */
const MAY_BE_TRANSPARENT = /^image\/(png|gif|webp)$/;

async function encode({ uri, mimeType = '' }: ImagePickerAsset, longSide: number) {
  const editor = ImageManipulator.manipulate(uri);
  // Measured once upright: the picker may report the size from before the turn.
  const upright = await editor.renderAsync();
  const { width, height } = upright;
  upright.release();
  if (Math.max(width, height) > longSide) {
    editor.resize(width > height ? { width: longSide } : { height: longSide });
  }
  const scaled = await editor.renderAsync();
  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const file = new File((await scaled.saveAsync({ format, compress: JPEG_QUALITY })).uri);
  scaled.release();
  editor.release();
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

async function scale(asset: ImagePickerAsset, longSide = LONG_SIDE_PX): Promise<Uint8Array> {
  const bytes = await encode(asset, longSide).catch(() => {
    throw new PhotoError('unreadable');
  });
  return bytes.length > LIMITS.photoBytes ? scale(asset, Math.round(longSide * 0.7)) : bytes;
}

async function launch(source: PhotoSource, limit: number) {
  const options = { mediaTypes: 'images' } as const;
  if (source === 'library') {
    return launchImageLibraryAsync({
      ...options,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
  }
  if (!(await requestCameraPermissionsAsync()).granted) throw new PhotoError('cameraDenied');
  return launchCameraAsync(options);
}

async function choose(source: PhotoSource, limit: number) {
  const assets = (await launch(source, limit)).assets ?? [];
  // Android's older picker knows no limit.
  if (assets.length > limit) throw new PhotoError('tooMany');
  const photos: Uint8Array[] = [];
  for (const asset of assets) photos.push(await scale(asset));
  return photos;
}

// The picker closes well before it answers, so the wait begins as it opens.
export const pickPhotos: PickPhotos = (source, limit, onChoosing) =>
  onChoosing(choose(source, limit));
