import { createTestContext } from '../../../../test/createTestContext';
import { addMinifig, addSet } from '../../../../test/factories';
import { createCollectionText } from '../shareText';

test('the text of a collection has one line for all copies of an item', async () => {
  const context = await createTestContext();
  for (const setNum of ['10281-1', '75192-1', '10281-1']) await addSet(context, setNum);
  for (const name of ['Pilot', 'Knight']) await addMinifig(context, name);

  const text = await createCollectionText(context, {}, []);

  expect(text.split('\n').filter((line) => line.startsWith('•'))).toEqual([
    '• 2 × Bonsai Tree · 10281',
    '• Knight · Minifigure',
    '• Millennium Falcon · 75192',
    '• Pilot · Minifigure',
  ]);
});
