export type PhotoSource = 'camera' | 'library';

/** Enough to judge a truffle by, and small enough for one bar of signal. */
export const LONG_SIDE_PX = 1024;
export const JPEG_QUALITY = 0.75;

export class PhotoError extends Error {
  constructor(readonly reason: 'unreadable' | 'cameraDenied' | 'tooMany') {
    super(reason);
  }
}

/**
 * Lets the user take or choose photos. `onChoosing` is called while the form is still out of their
 * reach, with the photos to come: upright, scaled, and encoded again from their pixels alone,
 * which leaves behind the metadata and the position in it.
 */
export type PickPhotos = (
  source: PhotoSource,
  limit: number,
  onChoosing: (photos: Promise<Uint8Array[]>) => void,
) => void;
