import { createHash, randomInt } from 'node:crypto';

export const digest = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');

export const randomCode = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
