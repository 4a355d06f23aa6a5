import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { AppProviders } from '../components/root/AppProviders';
import { StoredDataLoader } from '../components/root/StoredDataLoader';
import { ToastHost } from '../components/root/ToastHost';
import { UnexpectedErrorScreen } from '../components/root/UnexpectedErrorScreen';

/** Keeps Home beneath a screen that a link opened. */
export const unstable_settings = { anchor: 'index' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <AppProviders>
      <UnexpectedErrorScreen onRetry={retry} />
    </AppProviders>
  );
}

export default function RootLayout() {
  return (
    <AppProviders>
      <StoredDataLoader>
        <Stack screenOptions={{ headerShown: false }} />
      </StoredDataLoader>
      <ToastHost />
    </AppProviders>
  );
}
