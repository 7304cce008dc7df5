import { nativeApplicationVersion } from 'expo-application';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';
import type { Device, DeviceLocale } from '../device';

function getLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode: locales[0].regionCode,
    currencyCode: locales[0].currencyCode,
  };
}

/** Keeps the splash screen until `hideSplashScreen`, so it must be called before the first render. */
export function createDeviceAdapter(): Device {
  void preventAutoHideAsync();
  return {
    appVersion: nativeApplicationVersion ?? '',
    getLocale,
    // On Android, `isConnected` is also true behind a captive portal.
    isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
    hideSplashScreen: hide,
    setThemeMode: (themeMode) =>
      Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode),
  };
}
