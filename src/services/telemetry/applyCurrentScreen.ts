import type { Telemetry } from '../../platform/server';

/** Services do not know the route, so an error without a `screen` gets that of the last `screen_viewed` event. */
export function applyCurrentScreen(telemetry: Telemetry): Telemetry {
  let currentScreen: string | undefined;
  return {
    track(name, properties) {
      if (name === 'screen_viewed') currentScreen = properties?.screen;
      telemetry.track(name, properties);
    },
    captureError: (error, properties) =>
      telemetry.captureError(error, { screen: properties?.screen ?? currentScreen }),
  };
}
