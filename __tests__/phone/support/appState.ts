import { AppState, Platform } from 'react-native';

const pause = () => new Promise((resolve) => setTimeout(resolve, 20));

export function announceAppState(state) {
  for (const [event, listener] of AppState.addEventListener.mock.calls)
    if (event === 'change') listener(state);
}

/** A system prompt or picker, during which Android counts the app as in the background. */
export async function coverApp(meanwhile = () => undefined) {
  announceAppState(Platform.OS === 'android' ? 'background' : 'inactive');
  await pause();
  meanwhile();
  announceAppState('active');
}
