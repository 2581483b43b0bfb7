import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { SERVER_URL } from './address';

interface Connection {
  /** False once the device has no network or a request got no answer. */
  online: boolean;
  /** Null when signed out, or once the server has refused the session. */
  token: string | null;
}

export const useConnection = create<Connection>(() => ({ online: true, token: null }));

/** Follows the device's network until the returned function is called. */
export function watchNetwork(): () => void {
  // Left alone, netinfo polls a Google host on iOS.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    shouldFetchWiFiSSID: false,
    reachabilityTest: async (response) => response.status === 204,
  });
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null) useConnection.setState({ online: isConnected });
  });
}
