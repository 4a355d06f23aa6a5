import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ServicesContext } from './services/context';
import { createServices, type PlatformServices } from './services/services';

const routeContext = require.context('./app');

export function registerApp(platform: PlatformServices): void {
  const services = createServices(platform);
  void preventAutoHideAsync();

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  });
}
