import { screen, waitFor } from '@testing-library/react-native';
import { createTestContext } from '../createTestContext';
import { pressControl, renderApp } from '../renderApp';

const TOGGLE_LABEL = 'Share anonymous usage';

async function openSettings(isAnalyticsEnabled: boolean) {
  const { fakes, settings } = await createTestContext();
  await settings.updateSettings({ isAnalyticsEnabled });
  await renderApp(fakes);
  await pressControl('Settings');
  return fakes;
}

/** Opens a screen and makes an action on it fail. */
async function forceError(fakes: Awaited<ReturnType<typeof openSettings>>): Promise<Error> {
  const error = new TypeError('No browser is installed.');
  jest.spyOn(fakes.links, 'openUrl').mockRejectedValue(error);
  await pressControl(/^About Studshelf/);
  await pressControl(/^Rebrickable/);
  await screen.findByText('That didn’t work. Please try again.');
  return error;
}

it('sends no event or error after analytics are turned off', async () => {
  const fakes = await openSettings(true);
  await pressControl(TOGGLE_LABEL);
  expect(screen.getByLabelText(TOGGLE_LABEL)).not.toBeChecked();
  fakes.telemetry.events.length = 0;

  await forceError(fakes);

  expect(fakes.telemetry.events).toEqual([]);
});

it('sends events and errors once analytics are turned on, and none from before', async () => {
  const fakes = await openSettings(false);
  await pressControl(TOGGLE_LABEL);
  expect(fakes.telemetry.events).toEqual([]);

  const error = await forceError(fakes);

  await waitFor(() =>
    expect(fakes.telemetry.events).toMatchObject([
      { type: 'event', name: 'screen_viewed', properties: { screen: 'About' } },
      { type: 'error', error, properties: { screen: 'About' } },
    ]),
  );
});
