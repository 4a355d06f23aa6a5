import type { PlatformServices } from '../../src/services/services';

/**
 * Returns one process's view of a phone. Each storage, file and network operation takes effect
 * after 1 ms of fake time and returns after another, so that an event can fall between any two
 * steps. A request fails when the phone is offline at either moment. After `killProcess`, no
 * operation takes effect or returns.
 */
export function createKillablePlatform(phone: PlatformServices) {
  let isKilled = false;

  function waitForStep(): Promise<void> {
    return new Promise((resolve) => setTimeout(() => isKilled || resolve(), 1));
  }

  async function waitForNetworkStep(): Promise<void> {
    await waitForStep();
    if (!phone.connectivity.getState().isConnected) throw new Error('The network is unreachable.');
  }

  function delayMethods<Service extends object>(service: Service, wait: () => Promise<void>) {
    return new Proxy(service, {
      get:
        (target, methodName) =>
        async (...args: unknown[]) => {
          await wait();
          const method = Reflect.get(target, methodName) as (
            ...args: unknown[]
          ) => Promise<unknown>;
          return method.apply(target, args).finally(wait);
        },
    });
  }

  const platform: PlatformServices = {
    ...phone,
    keyValueStorage: delayMethods(phone.keyValueStorage, waitForStep),
    fileStore: delayMethods(phone.fileStore, waitForStep),
    searchClient: delayMethods(phone.searchClient, waitForNetworkStep),
  };

  function killProcess(): void {
    isKilled = true;
  }

  return { platform, killProcess };
}
