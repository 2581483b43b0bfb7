import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { SERVER_URL } from './address';
import { ServerFailure } from './failure';

interface Connection {
  /** False once the device has no network or a request got no answer. */
  online: boolean;
}

export interface Credentials {
  token: string;
  signal: AbortSignal;
}

export const useConnection = create<Connection>(() => ({ online: true }));

/** Records that the server answered, and throws if the answer is a refusal. */
export function checkStatus(status: number, code?: string, waitSeconds?: number): void {
  useConnection.setState({ online: true });
  if (status < 200 || status >= 300) throw ServerFailure.fromStatus(status, code, waitSeconds);
}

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
