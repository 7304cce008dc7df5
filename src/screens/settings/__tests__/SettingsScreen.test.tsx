import { fireEvent, act, screen, waitFor } from '@testing-library/react-native';
import {
  buildCatalogBundle,
  buildSetRecord,
  compressBundle,
} from '../../../../dev/catalog-server/bundleFactory';
import { createInMemoryCatalogClient } from '../../../../dev/catalog-server/inMemoryCatalogClient';
import { createTestContext, createTestServices, TEST_TIME } from '../../../../test/createTestContext';
import { addSet } from '../../../../test/factories';
import { pressControl, renderApp } from '../../../../test/renderApp';

/** The server publishes one set, named "Juniper". The download waits for `finishDownload`. */
async function prepareUpdate(lastCatalogUpdate: string) {
  const context = await createTestContext();
  await context.settings.updateSettings({ lastCatalogUpdate });
  const bundleBytes = compressBundle(buildCatalogBundle({ sets: [buildSetRecord({ name: 'Juniper' })] }));
  const client = createInMemoryCatalogClient(bundleBytes, TEST_TIME);
  let resolveDownload = (_bytes: Uint8Array) => {};
  const download = new Promise<Uint8Array>((resolve) => (resolveDownload = resolve));
  const fetchManifest = jest.fn(client.fetchManifest);
  context.fakes.catalogClient = { fetchManifest, downloadBundle: () => download };
  context.fakes.setOnline(true);
  return { context, fetchManifest, finishDownload: () => act(async () => resolveDownload(bundleBytes)) };
}

it('applies theme, accent, currency and language at once, and keeps them after a relaunch', async () => {
  const { directory, fakes } = await createTestContext();
  await renderApp(fakes);
  await pressControl('Settings');

  await pressControl('Dark');
  await pressControl('Teal');
  await pressControl('Currency, USD');
  await pressControl('Swiss francs');
  await pressControl('Language, English');
  await pressControl('Deutsch');
  expect(await screen.findByText('Darstellung')).toBeOnTheScreen();

  await renderApp(createTestServices(directory));
  await pressControl('Einstellungen');
  expect(await screen.findByLabelText('Dunkel')).toBeChecked();
  expect(screen.getByLabelText('Türkis')).toBeChecked();
  expect(screen.getByLabelText('Währung, CHF')).toBeOnTheScreen();
});

it('updates a week-old catalog on launch, behind a usable screen', async () => {
  const { context, finishDownload } = await prepareUpdate('2027-01-01T00:00:00.000Z');
  await addSet(context, '10281-1');
  await renderApp(context.fakes);
  expect(await screen.findByText('Bonsai Tree')).toBeOnTheScreen();

  await finishDownload();

  expect(await screen.findByText('Juniper')).toBeOnTheScreen();
});

it('checks a recent catalog only on "Check now", with progress and a result', async () => {
  const { context, fetchManifest, finishDownload } = await prepareUpdate('2027-01-09T00:00:00.000Z');
  await renderApp(context.fakes);
  await pressControl('Settings');
  expect(fetchManifest).not.toHaveBeenCalled();

  await pressControl('Check now');
  fireEvent.press(screen.getByLabelText('Check now'));
  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  await finishDownload();

  expect(await screen.findByText('Catalog updated')).toBeOnTheScreen();
  expect(screen.getByText('1 set Updated Jan 10, 2027')).toBeOnTheScreen();
  expect(fetchManifest).toHaveBeenCalledTimes(1);
});

it('explains a failed check, and succeeds on the next one', async () => {
  const { context, finishDownload } = await prepareUpdate('2027-01-09T00:00:00.000Z');
  context.fakes.setOnline(false);
  await renderApp(context.fakes);
  await pressControl('Settings');
  await pressControl('Check now');
  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();

  context.fakes.setOnline(true);
  await pressControl('Check now');
  await finishDownload();

  await waitFor(() => expect(screen.getByText('Catalog updated')).toBeOnTheScreen());
  expect(screen.queryByText(/You’re offline/)).toBeNull();
});
