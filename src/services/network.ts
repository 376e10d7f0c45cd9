import NetInfo from '@react-native-community/netinfo';

const ASK_AGAIN_MS = 5000;

/** Reports whether the device has a network. Only a request can tell if the server is there. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  // Left alone, netinfo would probe a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let connected = true;
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    connected = isConnected !== false;
    listener(connected);
  });
  // The network can return without an event, and nothing is sent until we know.
  const timer = setInterval(() => connected || void NetInfo.refresh(), ASK_AGAIN_MS);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
