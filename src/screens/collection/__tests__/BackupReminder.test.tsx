import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestContext } from '../../../../test/createTestContext';
import { addSet } from '../../../../test/factories';
import { renderApp } from '../../../../test/renderApp';

test('the reminder appears when the app returns from the background after the backup became old', async () => {
  const context = await createTestContext();
  await context.settings.updateSettings({ lastBackupAt: '2027-01-01T12:00:00.000Z' });
  for (let index = 0; index < 11; index += 1) await addSet(context, '10281-1');
  await renderApp(context.fakes);
  await screen.findAllByText('Bonsai Tree');
  expect(screen.queryByText('Time for a backup')).toBeNull();

  context.fakes.setCurrentTime(new Date('2027-02-10T12:00:00Z'));
  act(() => jest.mocked(AppState).addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText('Time for a backup')).toBeOnTheScreen();
});
