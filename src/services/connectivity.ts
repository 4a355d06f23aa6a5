import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useServices } from './context';

/** Subscribers are notified of each network change and each return to the foreground. */
export type Connectivity = StoreApi<{ isConnected: boolean }>;

export function createDeviceConnectivity(): Connectivity {
  const connectivity = createStore(() => ({ isConnected: true }));
  // `isInternetReachable` would count a LAN without internet access as offline.
  const applyNetworkState = ({ isConnected = true }: NetworkState) =>
    connectivity.setState({ isConnected });
  const refreshNetworkState = () => void getNetworkStateAsync().then(applyNetworkState);

  addNetworkStateListener(applyNetworkState);
  // A suspended app receives no network events.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshNetworkState();
  });
  refreshNetworkState();
  return connectivity;
}

export function useIsConnected(): boolean {
  return useStore(useServices().connectivity, (state) => state.isConnected);
}
