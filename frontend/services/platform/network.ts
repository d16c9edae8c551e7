import NetInfo from '@react-native-community/netinfo';
import { API_URL } from '../api/serverAddress';

/** Reports whether the device has a network, now and on each change. Returns a function that stops it. */
export function watchNetwork(listener: (isOnline: boolean) => void): () => void {
  // Left alone, NetInfo polls an address at Google.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
