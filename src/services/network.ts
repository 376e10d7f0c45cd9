import NetInfo from '@react-native-community/netinfo';

const ASK_AGAIN_MS = 5000;

/** Reports whether the device has a network. Only a request can tell if the server is there. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  // Left alone, netinfo would probe a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let connected: boolean | undefined;
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    const before = connected;
    connected = isConnected !== false;
    if (connected !== before) listener(connected);
  });
  // The network can come and go without an event, and nothing is sent until we know it is back.
  const timer = setInterval(() => void NetInfo.refresh(), ASK_AGAIN_MS);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
