import { useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';
import { useServices } from '../../services/context';
import { UnexpectedErrorScreen } from './UnexpectedErrorScreen';

/** Keeps the splash screen up, and `children` unmounted, until the stored data has loaded. */
export function StoredDataLoader({ children }: PropsWithChildren) {
  const { loadStoredData } = useServices();
  const { isPending, isError, refetch } = useQuery({
    queryKey: ['storedData'],
    queryFn: () => loadStoredData().then(() => null),
    gcTime: Infinity,
  });

  useEffect(() => {
    if (!isPending) hideSplashScreen();
  }, [isPending]);

  if (isError) return <UnexpectedErrorScreen onRetry={refetch} />;
  return isPending ? null : children;
}
