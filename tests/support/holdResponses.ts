import type { FontSearchClient } from '../../src/services/search/FontSearchClient';
import { flushPromises } from './launchServices';

type RequestName = Exclude<keyof FontSearchClient, 'getPreviewUrl'>;
type SendRequest = (...args: unknown[]) => Promise<unknown>;

/** Lets the service handle a kind of request, but withholds its responses until they are released. */
export function holdResponses(searchClient: FontSearchClient, requestName: RequestName) {
  const sendRequest = (searchClient[requestName] as SendRequest).bind(searchClient);
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const sendHeldRequest: SendRequest = (...args) => sendRequest(...args).finally(() => released);
  Object.assign(searchClient, { [requestName]: sendHeldRequest });

  return async function releaseResponses() {
    release();
    await flushPromises();
  };
}
