import { screen, waitFor } from '@testing-library/react-native';
import { createTestContext } from '../../../../test/createTestContext';
import { addLocation, addSet } from '../../../../test/factories';
import { pressControl, renderApp } from '../../../../test/renderApp';

test.each([
  ['a collection', [], 'My Collection\n1 set · 878 pieces\n\n• Bonsai Tree · 10281\n\nShared from Studshelf'],
  [
    'a set',
    [/^Bonsai Tree/],
    'Bonsai Tree\n10281 · Botanicals · 2021 · 878 pieces\nSealed\n\nShared from Studshelf',
  ],
])('sharing %s reveals no price, note or location', async (_subject, labels, expectedText) => {
  const context = await createTestContext();
  const locationId = await addLocation(context, 'Safe');
  await addSet(context, '10281-1', { locationId, pricePaidCents: 4_321, notes: 'Private note' });
  const { sharing } = await renderApp(context.fakes);
  for (const label of labels) await pressControl(label);
  await pressControl('Share');

  await pressControl(/^Copy/);

  await waitFor(() => expect(sharing.copiedTexts).toEqual([expectedText]));
  expect(screen.queryByText(/Safe|43\.21|Private note/)).toBeNull();
});
