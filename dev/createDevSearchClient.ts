import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { FontSearchClient } from '../src/services/search/FontSearchClient';
import { HttpFontSearchClient } from '../src/services/search/HttpFontSearchClient';
import { createTextRenderer } from './fakeSearch/createTextRenderer';
import { FakeFontSearchClient, scenarioSchema } from './fakeSearch/FakeFontSearchClient';
import { loadTypefaces, type Typefaces } from './fakeSearch/loadTypefaces';

const DEV_SERVER_PORT = 8000;

/** Flask runs on the computer that served the bundle, whose address the app already knows. */
function getDevServerUrl(): string {
  const bundlerHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${DEV_SERVER_PORT}`;
}

/** In the browser, `?scenario=` selects the fake without another build. */
function getScenarioName(): string | undefined {
  const queryScenario =
    Platform.OS === 'web' && new URLSearchParams(location.search).get('scenario');
  return queryScenario || process.env.EXPO_PUBLIC_FAKE_SCENARIO;
}

/** The fake draws its previews in the default typeface until `fontsLoaded` resolves. */
export function createDevSearchClient(): {
  searchClient: FontSearchClient;
  fontsLoaded?: Promise<unknown>;
} {
  const scenarioName = getScenarioName();
  if (!scenarioName) {
    const apiUrl = process.env.EXPO_PUBLIC_API_URL || getDevServerUrl();
    return { searchClient: new HttpFontSearchClient(apiUrl) };
  }
  const typefaces: Typefaces = {};
  const scenario = scenarioSchema.parse(scenarioName);
  return {
    searchClient: new FakeFontSearchClient(createTextRenderer(typefaces), scenario),
    fontsLoaded: loadTypefaces().then((loaded) => Object.assign(typefaces, loaded)),
  };
}
