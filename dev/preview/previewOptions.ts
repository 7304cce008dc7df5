/** The preview's URL parameters. */
export interface PreviewOptions {
  /** Loads the demo collection into an empty installation. A number sets its set count. */
  demo?: true | number;
  /** The device's language. Every language but English also selects the euro. */
  language?: string;
  /** The user refuses the camera prompt, or the camera fails to start. */
  camera?: 'denied' | 'broken';
  /** The user has refused notifications. */
  notifications?: 'denied';
  /** Applies a phone's safe-area insets. */
  insets?: boolean;
  offline?: boolean;
  /** An ISO 8601 time at which the app's clock starts. */
  now?: string;
  /** The deep link that launches the app. */
  link?: string;
  /** Overrides EXPO_PUBLIC_API_URL. */
  api?: string;
}

export function parsePreviewOptions(query: string): PreviewOptions {
  const parameters = new URLSearchParams(query);
  const { demo, language, camera, notifications, now, link, api } = Object.fromEntries(parameters);
  return {
    demo: demo === undefined ? undefined : Number(demo) || true,
    language,
    camera: camera === 'denied' || camera === 'broken' ? camera : undefined,
    notifications: notifications === 'denied' ? notifications : undefined,
    insets: parameters.has('insets'),
    offline: parameters.has('offline'),
    now,
    link,
    api,
  };
}

export function formatPreviewOptions(options: PreviewOptions): string {
  const entries = Object.entries(options).filter(([, value]) => value !== undefined && value !== false);
  return new URLSearchParams(entries.map(([name, value]) => [name, String(value)])).toString();
}
