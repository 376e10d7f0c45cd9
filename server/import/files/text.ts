import { detect } from 'chardet';
import iconv from 'iconv-lite';

export const decodeText = (bytes: Uint8Array): string =>
  iconv.decode(bytes, detect(bytes) ?? 'utf-8');
