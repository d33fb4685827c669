import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from './types';

export function createNetwork(apiUrl: string): Network {
  // Left alone, the library probes a Google host.
  configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async (reply) => reply.ok });
  return {
    watch: (listener) =>
      addEventListener(({ isConnected, type, details }) => {
        // A cable, or a browser that does not name its connection, counts as Wi-Fi.
        const metered = type === 'cellular' || details?.isConnectionExpensive === true;
        listener({ connected: isConnected !== false, wifi: type === 'wifi' || !metered });
      }),
  };
}
