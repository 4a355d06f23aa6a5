import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { ServicesContext } from '../../src/services/context';
import { createServices, type PlatformServices } from '../../src/services/services';

/** Advances the fake clock and renders the updates that follow. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app on `platform`, on fake timers, and waits for its first screen. */
export async function renderApp(platform: PlatformServices, initialUrl = '/') {
  const services = createServices(platform);
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  const app = renderRouter('src/app', { wrapper, initialUrl });
  await app.findAllByRole('button');
  return { ...app, services, user: userEvent.setup() };
}

export async function setConnected({ connectivity }: PlatformServices, isConnected: boolean) {
  act(() => connectivity.setState({ isConnected }));
  await advanceTime(0);
}
