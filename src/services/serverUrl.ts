import Constants from 'expo-constants';

import { readServerAddress } from '@/domain/addresses';

/** The server that a build offers first. In development, the machine which serves the bundle. */
export function presetServer(): string | null {
  const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (__DEV__) {
    const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return configured ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 8787}`;
  }
  return configured?.includes('://') && readServerAddress(configured).server ? configured : null;
}

export const CAN_CHOOSE_SERVER: boolean = true;
