import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ToastHost } from '../components/ToastHost';
import { SheetHost } from '../components/sheets/SheetHost';
import { useAppContext } from '../hooks/useAppContext';
import { useTheme } from '../theme/ThemeContext';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const { telemetry } = useAppContext();
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const getScreenName = () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined);
  const trackScreenView = () => telemetry.track('screen_viewed', { screen: getScreenName() });

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.surface },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={trackScreenView}
      onStateChange={trackScreenView}
    >
      <ErrorBoundary onError={(error) => telemetry.captureError(error, { screen: getScreenName() })}>
        <SheetHost>
          <RootNavigator />
        </SheetHost>
        <ToastHost />
      </ErrorBoundary>
    </NavigationContainer>
  );
}
