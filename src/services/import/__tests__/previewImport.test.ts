import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addSet } from '../../../../test/factories';
import { buildWorkbook, planImport } from '../../../../test/importFixtures';
import type { ImportPlan } from '../../../domain/import/importPlan';
import { readImportDocument } from '../previewImport';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const listSetNums = ({ entries }: ImportPlan) =>
  entries.map(({ identity }) => identity.kind === 'set' && identity.set.setNum);
const listDetails = ({ entries }: ImportPlan) => entries.map(({ details }) => details);
const listWarningReasons = ({ warnings }: ImportPlan) => warnings.map(({ reason }) => reason);

describe('set numbers', () => {
  it.each([
    '10281',
    '10281-1',
    '#10281',
    '10281.0',
    '1.0281E+04',
    '10.281',
    "'10281",
    'LEGO 10281',
    '10281 – 1',
    '10281 Bonsai',
  ])('finds 10281-1 from %s', async (number) => {
    expect(listSetNums(await planImport(context, `set_number\n${number}`))).toEqual(['10281-1']);
  });

  it.each([
    ['Number,Variant\n6848,2', '6848-2'],
    ['Number,Name\n71045,LEGO Mushroom Sprite Minifigure', '71045-6'],
    ['Number,Name\n71045,Goat Herd', '71045-5'],
    ['Number,Year\n6848,1985', '6848-2'],
  ])('selects the variant from %j', async (text, expectedSetNum) => {
    const plan = await planImport(context, text);
    expect([listSetNums(plan), plan.warnings]).toEqual([[expectedSetNum], []]);
  });

  it('reports the variant that it assumes', async () => {
    const plan = await planImport(context, 'set_number\n6848');
    expect([listSetNums(plan), listWarningReasons(plan)]).toEqual([['6848-1'], ['assumedVariant']]);
  });

  it('follows a name that belongs to another variant, and reports it', async () => {
    const plan = await planImport(context, 'Number,Name\n71045-1,Harpy');
    expect([listSetNums(plan), listWarningReasons(plan)]).toEqual([['71045-9'], ['variantByName']]);
  });

  it('reports a name that has nothing in common with the catalog name', async () => {
    expect(listWarningReasons(await planImport(context, 'Number,Name\n10281,Tank'))).toEqual(['nameDiffers']);
  });

  it('does not report the names of a translated sheet', async () => {
    const plan = await planImport(context, `Nummer;Name${'\n21325;Mittelalterliche Schmiede'.repeat(5)}`);
    expect(plan.warnings).toEqual([]);
  });

  it('makes a custom set of a name that no figure of the series has', async () => {
    const plan = await planImport(context, 'Number,Name\n71045,Sealed box of 36');
    expect(plan.entries).toMatchObject([{ identity: { set: { setNum: '71045', isCustom: true } } }]);
  });

  it('makes a custom set of an unknown number with a name', async () => {
    const plan = await planImport(context, 'Number,Name\n9999991,Lighthouse');
    expect(plan.entries).toMatchObject([
      { identity: { set: { setNum: '9999991-1', name: 'Lighthouse', isCustom: true } } },
    ]);
  });
});

describe('skipped rows', () => {
  it.each([
    ['9999991,,1,', 'unknownNumber'],
    [',Bonsai,1,', 'missingNumber'],
    ['Castle,All sets,12,', 'invalidNumber'],
    ['1.03E+04,,1,', 'invalidNumber'],
    ['Jan-48,Shuttle,1,', 'invalidNumber'],
    ['10281,,1000,', 'invalidQuantity'],
    ['10281,,-1,', 'invalidQuantity'],
    ['10281,,1.5,', 'invalidQuantity'],
    ['10281,,0,', 'notOwned'],
    ['10281,,1,-5', 'invalidAmount'],
    ['10281,,1,49,99', 'tooManyCells'],
    [`9999991,${'x'.repeat(121)},1,`, 'nameTooLong'],
  ])('skips %s as %s and keeps the other rows', async (row, reason) => {
    const plan = await planImport(context, `set_number,name,quantity,price_paid\n21325,,1,\n\n${row}`);
    expect(plan).toMatchObject({ ownedSetCount: 1, skippedRows: [{ rowNumber: 4, reason }] });
  });

  it('ignores a row of totals', async () => {
    const plan = await planImport(context, 'Name,Number,Qty\nBonsai,10281,1\nTotal,21325,1');
    expect(plan).toMatchObject({ ownedSetCount: 1, skippedRows: [] });
  });

  it('ignores rows that hold only the zeros of a formula', async () => {
    const plan = await planImport(
      context,
      buildWorkbook({
        Sets: [
          ['ID', 'Cost'],
          [10281, 5],
          [null, 0],
        ],
      }),
    );
    expect(plan).toMatchObject({ ownedSetCount: 1, skippedRows: [] });
  });
});

describe('counts', () => {
  it.each([
    ['Set Number,Quantity,Includes Spares\n10281-1,3,True', 3, 0],
    ['Number,Owned,Wanted\n10281-1,2,0\n21325-1,0,1\n75192-1,1,1', 3, 2],
    ['Number,Owned,Wanted,QtyOwned\n10281,Yes,No,2\n21325,No,Yes,0', 2, 1],
    ['Number,Quantity,Wanted\n10281,2,yes\n21325,1,', 1, 2],
    ['Number,Owned\n10281,x\n21325,', 1, 0],
    ['Number,Status\n10281,wishlist\n21325,sold\n75192,backlog', 1, 1],
  ])('counts owned and wishlist copies in %j', async (text, ownedSetCount, wishlistSetCount) => {
    expect(await planImport(context, text)).toMatchObject({ ownedSetCount, wishlistSetCount });
  });

  it('adds only the copies that the collection lacks', async () => {
    await addSet(context, '10281-1');
    const plan = await planImport(context, 'set_number,quantity\n10281,3');
    expect([plan.ownedSetCount, listWarningReasons(plan)]).toEqual([2, ['partlyInCollection']]);
  });

  it('adds every copy when skipping is off', async () => {
    await addSet(context, '10281-1');
    const plan = await planImport(context, 'set_number\n10281', { shouldSkipExistingCopies: false });
    expect(plan.ownedSetCount).toBe(1);
  });

  it('blocks more than 50,000 copies', async () => {
    const plan = await planImport(context, `set_number,quantity${'\n10281,999'.repeat(51)}`);
    expect(plan.blocker).toBe('tooManyCopies');
  });

  it('blocks a sheet without a number column', async () => {
    expect((await planImport(context, 'Name,Pieces\nBonsai Tree,10281')).blocker).toBe('noNumberColumn');
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const document = { uri: 'file:///missing.csv', name: 'missing.csv', sizeBytes: 21 * 1024 * 1024 };
    expect(await readImportDocument(context, document)).toEqual({
      status: 'refused',
      reason: 'fileTooLarge',
    });
  });
});

describe('state and condition', () => {
  it.each([
    ['State', 'Sealed', 'sealed', 'new'],
    ['State', 'Opened', 'built', 'good'],
    ['Condition', 'New', 'sealed', 'new'],
    ['Condition', 'UsedIncomplete', 'built', 'fair'],
    ['Zustand', 'zerlegt / schlecht', 'disassembled', 'poor'],
    ['Sealed', 'yes', 'sealed', 'new'],
  ])('reads %s "%s"', async (header, value, buildState, condition) => {
    const plan = await planImport(context, `Number,${header}\n10281,${value}`);
    expect(plan.entries).toMatchObject([{ buildState, details: { condition, builtAt: null } }]);
  });

  it.each([
    ['Built', ['x', '', 'no'], ['built', 'sealed', 'sealed']],
    ['Sealed,Built', ['x,', ',x', ','], ['sealed', 'built', 'disassembled']],
    ['Built,Condition', ['no,used', 'no,new'], ['disassembled', 'sealed']],
    ['Status,Built', ['owned,yes', 'in storage,no', 'wishlist,'], ['built', 'storage', 'wanted']],
  ])('reads the yes-or-no columns in "%s"', async (headers, rows, expectedStates) => {
    const lines = [`Number,${headers}`, ...rows.map((cells) => `10281,${cells}`)];
    const { entries } = await planImport(context, lines.join('\n'));
    expect(entries.map(({ buildState }) => buildState)).toEqual(expectedStates);
  });

  it('reports an unknown state and applies the default', async () => {
    const plan = await planImport(context, 'Number,State\n10281,lent\n21325,built', {
      defaultBuildState: 'storage',
    });
    expect(plan).toMatchObject({
      entries: [{ buildState: 'storage' }, {}],
      warnings: [{ reason: 'unknownStatus' }],
    });
  });
});

describe('amounts', () => {
  it('distinguishes a price of 0 from no price', async () => {
    const plan = await planImport(context, 'Number,Cost\n10281,0\n21325,\n75192,n/a\n10242,gift');
    expect(listDetails(plan).map(({ pricePaidCents }) => pricePaidCents)).toEqual([0, null, null, 0]);
  });

  it.each([
    ['Paid', '€40.08', 'EUR'],
    ['Paid (GBP)', '40.08', 'GBP'],
    ['Paid', '$40.08', 'CAD'],
    ['Paid', '40.08', 'CAD'],
  ])('takes the currency from %s "%s"', async (header, value, currency) => {
    const plan = await planImport(context, `Number,${header}\n10281,${value}`, { currency: 'CAD' });
    expect(listDetails(plan)).toMatchObject([{ pricePaidCents: 4008, currency }]);
  });

  it('omits and reports an own value that is not an amount', async () => {
    const plan = await planImport(context, 'Number,Value\n10281,priceless\n21325,~$150');
    expect(listDetails(plan).map(({ ownValueCents }) => ownValueCents)).toEqual([null, 15_000]);
    expect(listWarningReasons(plan)).toEqual(['invalidValue']);
  });

  it('omits and reports a value in another currency than the price', async () => {
    const plan = await planImport(context, 'Number,Paid,Value\n10281,€40,£60');
    expect(plan).toMatchObject({
      entries: [{ details: { ownValueCents: null } }],
      warnings: [{ reason: 'mixedCurrencies' }],
    });
  });

  it('does not take the shop price of a wishlist row as paid', async () => {
    const plan = await planImport(context, 'Number,Price,Status\n10281,$50,wishlist');
    expect(listDetails(plan)).toMatchObject([{ pricePaidCents: null }]);
  });

  it('reads 1.234 like the other amounts of the sheet', async () => {
    const plan = await planImport(context, 'Nummer;Preis\n10281;49,99\n75192;1.234');
    expect(listDetails(plan)[1]).toMatchObject({ pricePaidCents: 123_400 });
  });

  it('asks about 1.234 when no other amount decides', async () => {
    const plan = await planImport(context, 'Nummer;Preis\n75192;1.234');
    expect(plan).toMatchObject({
      blocker: 'unansweredQuestion',
      questions: [{ option: 'decimalSeparator' }],
    });
  });
});

describe('dates', () => {
  it('reads an ambiguous date like the other dates of the sheet', async () => {
    const plan = await planImport(context, 'Number,Date\n10281,03/07/2025\n21325,12/31/2024');
    expect(listDetails(plan).map(({ purchaseDate }) => purchaseDate)).toEqual(['2025-03-07', '2024-12-31']);
  });

  it.each(['', '\n21325,12/31/2024\n75192,31/12/2024'])(
    'asks when the other dates (%j) do not decide',
    async (rows) => {
      const plan = await planImport(context, `Number,Date\n10281,03/07/2025${rows}`);
      expect(plan).toMatchObject({
        blocker: 'unansweredQuestion',
        questions: [{ option: 'dateOrder', rowNumber: 2 }],
      });
    },
  );

  it('reports an incomplete date and keeps the set', async () => {
    const plan = await planImport(context, 'Number,Purchase date\n10281,2019');
    expect(plan).toMatchObject({
      entries: [{ details: { purchaseDate: null } }],
      warnings: [{ reason: 'invalidDate' }],
    });
  });
});

describe('minifigures', () => {
  it('does not import the set that a loose figure came from', async () => {
    const text =
      'Minifig Number,Set Number,Rebrickable ID,Name\nsp005,6848-1,fig-900001,Pilot\nsp006,6848-1,,Guard';
    expect(await planImport(context, text)).toMatchObject({
      ownedSetCount: 0,
      entries: [
        { identity: { minifig: { figNum: 'fig-900001' } } },
        { identity: { minifig: { figNum: null, name: 'Guard' } } },
      ],
    });
  });

  it('keeps a BrickLink figure ID in the notes of a custom figure', async () => {
    const plan = await planImport(context, 'Number,Name\n10281-1,Bonsai Tree\nsw0001,Droid');
    expect(plan).toMatchObject({
      ownedSetCount: 1,
      minifigCount: 1,
      entries: [{}, { details: { notes: 'sw0001' } }],
    });
  });
});

describe('BrickLink want list', () => {
  const buildXml = (...items: string[]) =>
    `<?xml version="1.0"?>\n<INVENTORY>${items.map((item) => `<ITEM>${item}</ITEM>`).join('')}</INVENTORY>`;
  const buildSetXml = (id: string) => `<ITEMTYPE>S</ITEMTYPE><ITEMID>${id}</ITEMID>`;

  it.each([
    ['', 1],
    ['<MINQTY>-1</MINQTY>', 1],
    ['<MINQTY>2</MINQTY><REMARKS>Box & manual</REMARKS>', 2],
  ])('puts a set with %j on the wishlist', async (tags, wishlistSetCount) => {
    const plan = await planImport(context, buildXml(buildSetXml('10281-1') + tags));
    expect(plan).toMatchObject({ ownedSetCount: 0, wishlistSetCount });
  });

  it('reports series IDs, which denote other items in the catalog', async () => {
    const plan = await planImport(context, buildXml(buildSetXml('col25-3'), buildSetXml('71045-2')));
    expect(plan).toMatchObject({
      entries: [],
      skippedRows: [{ reason: 'unknownNumber' }, { reason: 'seriesNumber' }],
    });
  });
});
