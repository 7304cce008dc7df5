import { waitFor } from '@testing-library/react-native';
import { createTestContext } from '../createTestContext';
import { addLocation, addSet } from '../factories';
import { listTableRows } from '../listTableRows';
import { pressControl, renderApp } from '../renderApp';

// e2e/insurancePdf.spec.ts prints this document with Chromium and reads the PDF.

test('the insurance PDF lists both sets with condition, location, amounts and totals', async () => {
  const context = await createTestContext();
  const locationId = await addLocation(context, 'Living room > Shelf B');
  await addSet(context, '10281-1', {
    locationId,
    condition: 'good',
    pricePaidCents: 4_999,
    ownValueCents: 6_000,
  });
  await addSet(context, '21325-1', { pricePaidCents: 10_000, ownValueCents: 13_050 });
  const { printing, sharing } = await renderApp(context.fakes);

  await pressControl('Stats');
  await pressControl('Insurance PDF');
  await pressControl('Save or share the PDF');

  await waitFor(() => expect(sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]));
  expect(listTableRows(printing.documents[0]?.html ?? '')).toEqual([
    'Number Name Condition Price paid Value Source',
    'Living room › Shelf B · 1 set',
    '10281 Bonsai Tree Good $49.99 $60.00 Owner',
    'Subtotal $49.99 $60.00',
    'Unassigned · 1 set',
    '21325 Medieval Blacksmith New $100.00 $130.50 Owner',
    'Subtotal $100.00 $130.50',
    'Total $149.99 $190.50',
  ]);
});
