import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { loadAsync, type FontSource } from 'expo-font';
import { useEffect, useState } from 'react';
import type { Services } from '../platform/Services';
import type { AppContext } from '../services/AppContext';
import { runLaunchTasks, startApp } from '../services/startApp';
import type { SettingsStore } from '../store/settingsStore';

/** The library types its icon set as `any`. */
const { font: ICON_FONTS } = FontAwesome5 as { font: Record<string, FontSource> };

type Startup =
  { status: 'starting' } | { status: 'ready'; context: AppContext } | { status: 'failed'; error: unknown };

export function useStartup(services: Services, settings: SettingsStore) {
  const [startup, setStartup] = useState<Startup>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const pendingContext = startApp(services, settings);
    // Without this, each icon of the first screen appears late. An icon retries a font that fails here.
    const pendingFont = loadAsync(ICON_FONTS).catch(() => undefined);
    Promise.all([pendingContext, pendingFont])
      .then(([context]) => {
        setStartup({ status: 'ready', context });
        void runLaunchTasks(context);
      })
      .catch((error: unknown) => setStartup({ status: 'failed', error }));
    // A failed start has already closed its database.
    return () => void pendingContext.then(({ database }) => database.close()).catch(() => undefined);
  }, [services, settings, attemptCount]);

  useEffect(() => {
    if (startup.status !== 'starting') services.device.hideSplashScreen();
  }, [services, startup.status]);

  return { startup, retryStartup: () => setAttemptCount(attemptCount + 1) };
}
