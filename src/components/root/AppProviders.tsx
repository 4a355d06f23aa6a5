import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ThemeProvider } from 'expo-router';
import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { useServices } from '../../services/context';
import { i18n } from '../../services/i18n/i18n';
import { iconFontAssets } from '../ui/Icon';
import { createNavigationTheme, darkTheme, fontAssets, lightTheme } from '../ui/theme';

export function AppProviders({ children }: PropsWithChildren) {
  const { queryClient } = useServices();
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={theme}>
            <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
          </PaperProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
