import { JPEG_QUALITY, LONG_SIDE_PX, PhotoError, type PickPhotos } from './photoTypes';

async function scale(file: File): Promise<Uint8Array> {
  const image = await createImageBitmap(file).catch(() => {
    throw new PhotoError('unreadable');
  });
  const factor = Math.min(1, LONG_SIDE_PX / Math.max(image.width, image.height));
  const [width = 1, height = 1] = [image.width, image.height].map((side) =>
    Math.ceil(side * factor),
  );
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new PhotoError('unreadable');
  // JPEG has no transparency, and would make it black.
  Object.assign(pen, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  pen.fillRect(0, 0, width, height);
  pen.drawImage(image, 0, 0, width, height);
  image.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

async function scaleAll(files: File[], limit: number) {
  if (files.length > limit) throw new PhotoError('tooMany');
  const photos: Uint8Array[] = [];
  for (const file of files) photos.push(await scale(file));
  return photos;
}

// Not expo-image-picker: its web picker answers only once the file is decoded, by when the form
// can have been saved without it.
export const pickPhotos: PickPhotos = (source, limit, onChoosing) => {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: limit > 1, hidden: true });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  input.onchange = () => {
    onChoosing(scaleAll([...(input.files ?? [])], limit));
    input.remove();
  };
  input.oncancel = () => input.remove();
  // Safari sends no events to an input outside the page.
  document.body.append(input);
  input.click();
};
