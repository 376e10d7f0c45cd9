import { detect } from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 16_384;

/**
 * The detector is slow, and needs several accents to be sure. So it is shown the stretch where the
 * accents begin, and a short file many times over.
 */
function sampleOf(bytes: Uint8Array): Buffer {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - SAMPLE_BYTES / 2);
  return Buffer.alloc(SAMPLE_BYTES, bytes.subarray(start - (start % 2)));
}

/** Latin-1 is read as Windows-1252, as browsers do: the same, with the euro sign and `œ`. */
export const decodeText = (bytes: Uint8Array): string =>
  iconv.decode(bytes, detect(sampleOf(bytes))?.replace(/^ISO-8859-1$/, 'windows-1252') ?? 'utf-8');
