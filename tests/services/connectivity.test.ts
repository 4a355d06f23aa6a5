import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { createDeviceConnectivity } from '../../src/services/connectivity';
import { flushPromises } from '../support/launchServices';

jest.mock('expo-network');
jest.useFakeTimers();

test('a LAN without internet access counts as connected', async () => {
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValue({ isConnected: true, isInternetReachable: false });

  const connectivity = createDeviceConnectivity();
  await flushPromises();

  expect(connectivity.getState().isConnected).toBe(true);
});

test('a return to the foreground notices a reconnection that happened meanwhile', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  const connectivity = createDeviceConnectivity();
  await flushPromises();
  expect(connectivity.getState().isConnected).toBe(false);
  const [, changeAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  changeAppState('active');
  await flushPromises();

  expect(connectivity.getState().isConnected).toBe(true);
});
