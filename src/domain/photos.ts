/** Each accepted format, with how its first bytes read as Latin-1. */
const SIGNATURES = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG\r\n/,
  'image/webp': /^RIFF[^]{4}WEBP/,
};

/** Judged by the content, whatever its sender calls it. */
export function imageTypeOf(bytes: Uint8Array): string | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  return Object.entries(SIGNATURES).find(([, signature]) => signature.test(start))?.[0];
}

export const photoPath = (farmId: string, photoId: string): string =>
  `/farms/${farmId}/media/${photoId}`;
