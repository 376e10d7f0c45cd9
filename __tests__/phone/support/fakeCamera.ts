import { File, Paths } from 'expo-file-system';

import { coverApp } from './appState';
import { canPresent } from './fakeModal';

const SIGNATURES = { jpeg: '\xff\xd8\xff', png: '\x89PNG\r\n' };
/** Bytes for a pixel: PNG cannot keep a photograph small. */
const DENSITY = { jpeg: 0.001, png: 2 };

const AS_NEW = {
  allowed: true,
  /** What the user will take or choose. */
  assets: [{ uri: 'file:///truffle.heic', mimeType: 'image/heic' }],
  /** The picker answers when this resolves, by when it has long closed. */
  copied: Promise.resolve(),
};

export const camera = { ...AS_NEW, reset: () => Object.assign(camera, AS_NEW) };

async function launch() {
  if (!canPresent()) return new Promise(() => undefined);
  await coverApp();
  await camera.copied;
  return { assets: camera.assets };
}

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: camera.allowed }),
  launchCameraAsync: launch,
  launchImageLibraryAsync: launch,
};

const release = () => undefined;

/** Encodes a 4,000 × 3,000 picture as its signature, its source and its size. */
function manipulate(uri) {
  let width = 4000;
  async function saveAsync({ format }) {
    const file = new File(Paths.cache, `${Math.random()}.${format}`);
    const length = width * width * 0.75 * DENSITY[format];
    const content = `${SIGNATURES[format]}${uri} ${width}px`.padEnd(length);
    file.create();
    file.write(Uint8Array.from(Buffer.from(content, 'latin1')));
    return { uri: file.uri };
  }
  return {
    release,
    resize: (size) => (width = size.width),
    renderAsync: async () => ({ width, height: width * 0.75, release, saveAsync }),
  };
}

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate },
};
