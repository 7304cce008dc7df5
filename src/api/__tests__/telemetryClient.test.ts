import { startTestCatalogServer } from '../../../test/catalogFixtures';
import { createTestContext } from '../../../test/createTestContext';
import { waitUntil } from '../../../test/waitUntil';
import { applyTelemetryConsent } from '../../services/telemetry/applyTelemetryConsent';
import { createTelemetryClient } from '../telemetryClient';

async function connectTelemetry() {
  const server = await startTestCatalogServer();
  async function receiveMessages(): Promise<unknown[]> {
    await waitUntil(() => server.telemetryMessages.length > 0);
    return server.telemetryMessages;
  }
  return { telemetry: createTelemetryClient(server.url, '1.2.3'), receiveMessages };
}

it('posts an event with its name, screen and app version only', async () => {
  const { telemetry, receiveMessages } = await connectTelemetry();

  telemetry.track('screen_viewed', { screen: 'Settings' });

  expect(await receiveMessages()).toEqual([
    { type: 'event', name: 'screen_viewed', screen: 'Settings', appVersion: '1.2.3' },
  ]);
});

it.each([
  [new TypeError('Attic > Bin 3'), 'TypeError'],
  [Object.assign(new Error(), { name: 'Attic > Bin 3' }), 'UnknownError'],
  ['Attic', 'UnknownError'],
])('reports %p as %s, without its text', async (error, errorClass) => {
  const { telemetry, receiveMessages } = await connectTelemetry();

  telemetry.captureError(error);

  expect(await receiveMessages()).toEqual([{ type: 'error', errorClass, screen: null, appVersion: '1.2.3' }]);
});

it('does not send later what happened before the consent', async () => {
  const { telemetry: client, receiveMessages } = await connectTelemetry();
  const { settings } = await createTestContext();
  const telemetry = applyTelemetryConsent(client, settings);
  telemetry.track('app_opened');
  telemetry.captureError(new Error());

  await settings.updateSettings({ isAnalyticsEnabled: true });
  telemetry.track('set_added');

  expect(await receiveMessages()).toMatchObject([{ name: 'set_added' }]);
});
