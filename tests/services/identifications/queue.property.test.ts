import * as fc from 'fast-check';
import { listFileNames } from '../../../src/services/identifications/identification';
import { createServices } from '../../../src/services/services';
import { createKillablePlatform } from '../../support/createKillablePlatform';
import { createTestPlatform, type TestPlatform } from '../../support/createTestPlatform';
import {
  createIdentificationInput,
  listIdentifications,
} from '../../support/identificationFixtures';

const ACTIONS = [
  'identify',
  'retry',
  'delete',
  'deleteAll',
  'disconnect',
  'reconnect',
  'restart',
] as const;

const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS, 'identify', 'reconnect'),
  // An identification takes about 20 ms of fake time from start to end.
  delayMs: fc.nat(16),
});

type Step = { action: (typeof ACTIONS)[number]; delayMs: number };

async function launchProcess(phone: TestPlatform) {
  const { platform, killProcess } = createKillablePlatform(phone);
  const services = createServices(platform);
  let isScreenBusy = false;

  async function waitForScreen() {
    while (isScreenBusy) await jest.advanceTimersByTimeAsync(1);
  }

  /** Launch, Identify and Delete my data are on different screens, so they never overlap. */
  async function startScreenTask(runTask: () => Promise<unknown>) {
    await waitForScreen();
    isScreenBusy = true;
    void runTask().then(() => (isScreenBusy = false));
  }

  await startScreenTask(services.loadStoredData);
  await waitForScreen();
  return { ...services, startScreenTask, killProcess };
}

/** Runs `steps`, then restarts with a connection, retries what failed and waits for the end. */
async function runSteps(steps: Step[]) {
  jest.useFakeTimers();
  const phone = createTestPlatform();
  let app = await launchProcess(phone);
  /** Identifications that were acknowledged, and that the user has not tried to delete. */
  const keptIds = new Set<string>();
  /** Identifications whose deletion was acknowledged. */
  const deletedIds: string[] = [];
  const setItem = jest.spyOn(phone.keyValueStorage, 'setItem');
  const multiSet = jest.spyOn(phone.keyValueStorage, 'multiSet');
  const listIds = () => listIdentifications(app).map(({ id }) => id);

  async function trackDeletion(ids: string[], deletion: Promise<unknown>) {
    ids.forEach((id) => keptIds.delete(id));
    await deletion;
    deletedIds.push(...ids);
  }

  const actions = {
    identify: () =>
      app.startScreenTask(async () => {
        const input = await createIdentificationInput(phone, { category: 'google' });
        keptIds.add(await app.identifications.createIdentification(input));
      }),
    retry: () => listIds().forEach((id) => app.identifications.matchAgain(id)),
    delete() {
      const [newestId] = listIds();
      if (newestId)
        void trackDeletion([newestId], app.identifications.deleteIdentification(newestId));
    },
    deleteAll: () =>
      app.startScreenTask(() => trackDeletion(listIds(), app.identifications.deleteAllData())),
    disconnect: () => phone.connectivity.setState({ isConnected: false }),
    reconnect: () => phone.connectivity.setState({ isConnected: true }),
    async restart() {
      app.killProcess();
      app = await launchProcess(phone);
    },
  };

  for (const { action, delayMs } of steps) {
    await actions[action]();
    await jest.advanceTimersByTimeAsync(delayMs);
  }
  actions.reconnect();
  await actions.restart();
  for (const { id, progress } of listIdentifications(app)) {
    if (progress.status === 'failed') app.identifications.matchAgain(id);
  }
  await jest.runAllTimersAsync();

  const storedText = JSON.stringify([setItem.mock.calls, multiSet.mock.calls]);
  return { phone, identifications: listIdentifications(app), keptIds, deletedIds, storedText };
}

test('any order of disconnect, restart, retry and delete loses nothing and leaves nothing', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 14 }), async (steps) => {
      const { phone, identifications, keptIds, deletedIds, storedText } = await runSteps(steps);

      const ids = identifications.map(({ id }) => id);
      expect(ids).toEqual(expect.arrayContaining([...keptIds]));
      expect(ids.filter((id) => deletedIds.includes(id))).toEqual([]);

      for (const identification of identifications) {
        expect(identification).toMatchObject({
          progress: { status: 'done' },
          match: { hasStoredSamples: true },
        });
      }

      expect(new Set(await phone.fileStore.listFileNames())).toEqual(
        new Set(identifications.flatMap(listFileNames)),
      );

      // An upload whose key never reached storage is left to the service's 24-hour retention.
      const referencedKeys = identifications.map(({ progress }) => progress.remoteImageKey);
      const leakedKeys = [...phone.searchClient.uploadsByKey.keys()].filter(
        (key) => storedText.includes(key) && !referencedKeys.includes(key),
      );
      expect(leakedKeys).toEqual([]);
    }),
    { seed: 20270109, numRuns: 150 },
  ));
