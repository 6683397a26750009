import NetInfo from '@react-native-community/netinfo';

export type NetworkService = { isOffline(): Promise<boolean> };

export function createDeviceNetwork(): NetworkService {
  // By default NetInfo polls a Google URL on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { isOffline: async () => (await NetInfo.fetch()).isConnected === false };
}
