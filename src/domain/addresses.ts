import { INVITE_LENGTH, tidyInviteCode } from './farm';

export const isLoopback = (hostname: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(hostname);

export const hostOf = (server: string): string => new URL(server).host;

/** Opens the web app, which offers the phone app. */
export const inviteLink = (server: string, code: string): string => `${server}/join?code=${code}`;

export const phoneInviteLink = (server: string, code: string): string =>
  `truffle-notebook://join?server=${encodeURIComponent(server)}&code=${code}`;

/** The code in a pasted link or message, or else the typed code. Null if it cannot be one. */
export function readInviteCode(typed: string): string | null {
  const code = tidyInviteCode(/[?&]code=([\w-]+)/.exec(typed)?.[1] ?? typed);
  return code.length === INVITE_LENGTH ? code : null;
}

type Address =
  { server: string; problem?: never } | { server?: never; problem: 'notAnAddress' | 'notSecure' };

function parse(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** The server that a typed address, or a pasted page or invite, belongs to. */
export function readServerAddress(typed: string): Address {
  const text = /\b[a-z]{1,10}:\/\/\S+/i.exec(typed)?.[0] ?? `https://${typed.trim()}`;
  const url = parse(text);
  // A name before an @ would pass for the host.
  if (
    !url?.protocol.startsWith('http') ||
    url.username ||
    url.password ||
    !/^[\w.-]+$|^\[[\da-f:]+\]$/i.test(url.hostname)
  )
    return { problem: 'notAnAddress' };
  if (url.protocol !== 'https:' && !isLoopback(url.hostname)) return { problem: 'notSecure' };
  return { server: `${url.protocol}//${url.host.toLowerCase()}` };
}
