import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createQueryClient } from './src/hooks/queryClient';
import { AppReactContext } from './src/hooks/useAppContext';
import { useStartup } from './src/hooks/useStartup';
import { i18n } from './src/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { Services } from './src/platform/Services';
import { StartupErrorScreen } from './src/screens/startup/StartupErrorScreen';
import { createSettingsStore } from './src/store/settingsStore';
import { ThemeContext } from './src/theme/ThemeContext';
import { getTheme } from './src/theme/palettes';

export function App({ services }: { services: Services }) {
  const [settings] = useState(() => createSettingsStore(services));
  const [queryClient] = useState(createQueryClient);
  const { startup, retryStartup } = useStartup(services, settings);

  const language = useStore(settings, (state) => state.language);
  const accentHex = useStore(settings, (state) => state.accentHex);
  const themeMode = useStore(settings, (state) => state.themeMode);
  const systemScheme = useColorScheme();
  const theme = getTheme((themeMode === 'system' ? systemScheme : themeMode) === 'dark', accentHex);

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  useEffect(() => void services.device.setThemeMode(themeMode), [services, themeMode]);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeContext value={theme}>
              <StatusBar style={theme.isDark ? 'light' : 'dark'} />
              {startup.status === 'failed' && (
                <StartupErrorScreen error={startup.error} onRetry={retryStartup} />
              )}
              {startup.status === 'ready' && (
                <AppReactContext value={startup.context}>
                  <QueryClientProvider client={queryClient}>
                    <AppNavigation />
                  </QueryClientProvider>
                </AppReactContext>
              )}
            </ThemeContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
