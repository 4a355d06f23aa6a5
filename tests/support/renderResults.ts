import { screen } from '@testing-library/react-native';
import type { IdentificationInput } from '../../src/services/identifications/createDraftWriter';
import { createTestPlatform } from './createTestPlatform';
import { seedIdentification } from './identificationFixtures';
import { advanceTime, renderApp } from './renderApp';

/** Launches the app on the Results of a new identification. */
export async function renderResults(
  platform = createTestPlatform(),
  input: Partial<IdentificationInput> = {},
) {
  const { id } = await seedIdentification(platform, input);
  const app = await renderApp(platform, `/identifications/${id}`);
  await advanceTime(0);
  return { ...app, platform, id };
}

/** Launches the app on Results and opens the font called `fontName`. */
export async function renderFontDetail(
  fontName: string,
  ...options: Parameters<typeof renderResults>
) {
  const app = await renderResults(...options);
  await app.user.press(
    await screen.findByRole('button', { name: new RegExp(`${fontName} Regular`) }),
  );
  await screen.findByText('Compare with your photo');
  await advanceTime(0);
  return app;
}

/** Returns the accessible label of each listed font, such as "Oleo Script Regular, Google, 78%". */
export function listResultLabels(): string[] {
  return screen.getAllByTestId('result').map((result) => result.props.accessibilityLabel);
}

export function getImageUri(label: string): string {
  return screen.getByLabelText(label).props.source[0].uri;
}
