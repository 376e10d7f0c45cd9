export interface FileName {
  name: string;
  mimeType: string;
}

/** A file that is written piece by piece, so that it never has to fit in memory. */
export interface FileInMaking {
  write: (bytes: Uint8Array) => void;
  /** Hands it to the user: through the share sheet on a phone, as a download on the web. */
  offer: () => Promise<void>;
  discard: () => void;
}
