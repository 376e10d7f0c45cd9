import Constants from 'expo-constants';

const SECURE = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/;

/** Where the API is. In development, that is the machine which serves the bundle. */
export function serverUrl(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (__DEV__) {
    const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return configured ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 8787}`;
  }
  if (configured && SECURE.test(configured)) return configured;
  throw new Error('Build the app with EXPO_PUBLIC_API_URL set to an https address.');
}
