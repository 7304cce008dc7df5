const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const BACKEND_DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * ML Kit, the Android barcode scanner, sends usage metrics through the datatransport library. That library finds
 * its upload backend in this service's metadata, and without a backend it drops each event before storing it.
 */
module.exports = function withoutMlKitMetrics(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter(
        (service) => service.$['android:name'] !== BACKEND_DISCOVERY_SERVICE,
      ),
      { $: { 'android:name': BACKEND_DISCOVERY_SERVICE, 'tools:node': 'remove' } },
    ];
    return manifestConfig;
  });
};
