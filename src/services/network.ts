import NetInfo from '@react-native-community/netinfo';

import { serverUrl } from './serverUrl';

/** Reports whether the device has a network. Only a request can tell if the server is there. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  // Left alone, netinfo would probe a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityShouldRun: () => false,
  });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
