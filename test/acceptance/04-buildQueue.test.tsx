import { screen, waitFor } from '@testing-library/react-native';
import { createTestContext } from '../createTestContext';
import { addSet } from '../factories';
import { pressControl, renderApp } from '../renderApp';

const SELECTION_LABEL = /^Your next build: /;

it('lists the 3 sealed sets, and never picks the built one', async () => {
  const context = await createTestContext();
  await addSet(context, '75192-1', { buildState: 'built' });
  for (const setNum of ['10281-1', '21318-1', '10297-1']) await addSet(context, setNum);
  // These values reach every index of a queue of 3 or 4 sets.
  const randomNumbers = [0, 0.99, 0.3, 0.6, 0.99, 0];
  jest.spyOn(context.fakes, 'getRandomNumber').mockImplementation(() => randomNumbers.shift() ?? 0);
  await renderApp(context.fakes);

  await pressControl('Explore');
  await pressControl('Build queue, 3 sets waiting');
  await waitFor(() => expect(screen.getAllByLabelText(/, Sealed$/)).toHaveLength(3));
  expect(screen.queryByText('Millennium Falcon')).toBeNull();

  const selectedNames = new Set<string>();
  while (randomNumbers.length > 0) {
    await pressControl(selectedNames.size === 0 ? 'Pick one for me' : 'Pick another');
    const { props } = await screen.findByLabelText(SELECTION_LABEL);
    selectedNames.add(String(props.accessibilityLabel).replace(SELECTION_LABEL, ''));
  }
  expect(selectedNames).toEqual(new Set(['Bonsai Tree', 'Tree House', 'Boutique Hotel']));
});
