import { createServices, type PlatformServices } from '../../src/services/services';

/** Lets all work finish that does not wait for a timer. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Launches the app without its screens, on fake timers. */
export async function launchServices(platform: PlatformServices) {
  jest.useFakeTimers({ now: Date.now() });
  const services = createServices(platform);
  await services.loadStoredData();
  await flushPromises();
  return services;
}
