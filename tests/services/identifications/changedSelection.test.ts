import type { Scenario } from '../../../dev/fakeSearch/FakeFontSearchClient';
import { createTestPlatform } from '../../support/createTestPlatform';
import { identifyCrop, listIdentifications } from '../../support/identificationFixtures';
import { launchServices } from '../../support/launchServices';

test.each<{ scenarios: Scenario[]; expectedIndices: number[] }>([
  { scenarios: ['success', 'success'], expectedIndices: [1] },
  { scenarios: ['success', 'unavailable'], expectedIndices: [1, 0] },
  { scenarios: ['success', 'no_match'], expectedIndices: [1, 0] },
  { scenarios: ['no_match', 'unavailable'], expectedIndices: [1] },
  { scenarios: ['success', 'no_match', 'success'], expectedIndices: [2] },
])(
  'selections that end in $scenarios leave $expectedIndices',
  async ({ scenarios, expectedIndices }) => {
    const platform = createTestPlatform();
    const services = await launchServices(platform);
    const ids: string[] = [];

    for (const scenario of scenarios) {
      platform.searchClient.scenario = scenario;
      ids.push((await identifyCrop(services, { replacesId: ids.at(-1) ?? null })).id);
    }

    expect(listIdentifications(services).map(({ id }) => ids.indexOf(id))).toEqual(expectedIndices);
  },
);

test('an identification with a chosen font is never replaced', async () => {
  const services = await launchServices(createTestPlatform());
  const { id } = await identifyCrop(services);
  services.identifications.setChosenFont(id, { fontId: 'f_lobster', name: 'Lobster' });

  await identifyCrop(services, { replacesId: id });

  expect(listIdentifications(services)).toHaveLength(2);
});
