import { SAMPLE_CODES } from '../../test/sampleCodes';
import { matchPrefix } from '../support/AppDriver';
import { defineTour } from '../support/defineTour';

defineTour('add by scanning', { demo: true }, async ({ app, t, capture }) => {
  await app.press(t('collection.addSet'));
  await capture('add-scan');
  await app.scanCode(SAMPLE_CODES.unknownBox);
  await capture('add-unknown-box');
  await app.scanCode(SAMPLE_CODES.series25);
  await capture('add-minifig-picker');
  await app.press(t('common.cancel'));
  await app.scanCode(SAMPLE_CODES.detectiveBox);
  await capture('add-sealed-box');
  await app.scanCode(SAMPLE_CODES.bonsaiTree);
  await capture('add-duplicate');
  await app.scanCode(SAMPLE_CODES.unknownBarcode);
  await capture('add-unknown-barcode');
  await app.enterText(t('add.pairing.numberLabel'), '99999');
  await app.press(t('add.pairing.confirm'));
  await capture('add-unknown-barcode-unlisted');
  await app.enterText(t('add.pairing.numberLabel'), '21325');
  await app.press(t('add.pairing.confirm'));
  await app.getText('Medieval Blacksmith').waitFor();
  await app.press(t('common.close'));
  await app.press(t('common.settings'));
  await app.press(matchPrefix(t('add.pairing.listTitle')));
  await capture('barcode-pairings');
  await app.press(t('add.pairing.remove', { barcode: SAMPLE_CODES.unknownBarcode }));
  await app.getText(t('add.pairing.emptyTitle')).waitFor();
  await capture('barcode-pairings-empty');
});

defineTour('add by typing', { demo: true, camera: 'denied' }, async ({ app, t, capture }) => {
  await app.press(t('collection.addSet'));
  await capture('add-camera-denied');
  await app.press(t('add.tabs.number'));
  await app.enterText(t('add.number.label'), '1028');
  await capture('add-number');
  await app.press(t('add.number.submit'));
  await capture('add-number-unlisted');
  await app.press(t('common.search'));
  await capture('add-search-empty');
  await app.enterText(t('add.search.label'), 'star wars');
  await capture('add-search');
  await app.press(t('add.search.minifigs'));
  await capture('add-search-no-result');
  await app.enterText(t('items.minifig.searchLabel'), 'knight');
  await capture('add-search-minifigs');
  await app.press(t('add.tabs.number'));
  await app.enterText(t('add.number.label'), '6848');
  await app.press(t('add.number.submit'));
  await capture('add-variant-picker');
});

defineTour('batch scan', { demo: true }, async ({ app, t, capture }) => {
  await app.press(t('collection.addSet'));
  await app.press(t('add.scanSeveral'));
  await capture('batch-scan-empty');
  await app.press(matchPrefix(t('add.batch.chooseLocation')));
  await app.press('Bin 3');
  await app.scanCode(SAMPLE_CODES.bonsaiTree);
  await capture('batch-scan-conflict');
  await app.press(matchPrefix(t('add.batch.moveFrom', { path: 'Living room › Window sill' })));
  for (const number of ['10497', '10297']) {
    await app.enterText(t('add.number.label'), number);
    await app.press(t('add.number.submit'));
    await app.getText(matchPrefix(`${number} · `)).waitFor();
  }
  await capture('batch-scan');
  await app.enterText(t('add.number.label'), '10297');
  await app.press(t('add.number.submit'));
  await capture('batch-scan-repeat');
});

defineTour('shop check', { demo: true }, async ({ app, t, capture }) => {
  await app.press(t('collection.find.shopCheck'));
  await capture('shop-check-empty');
  await app.scanCode(SAMPLE_CODES.bonsaiTree);
  await capture('shop-check-owned');
  await app.enterText(t('add.number.label'), '21318');
  await app.press(t('add.number.submit'));
  await capture('shop-check-wished');
  await app.scanCode(SAMPLE_CODES.detectiveBox);
  await app.getText('Film Noir Detective').waitFor();
  await app.press(t('common.add'));
  await app.getText(t('items.editor.added', { name: t('onboarding.defaultCollectionName') })).waitFor();
  await capture('shop-check-added');
});

defineTour('shop check without a camera', { demo: true, camera: 'denied' }, async ({ app, t, capture }) => {
  await app.press(t('collection.find.shopCheck'));
  await app.enterText(t('add.number.label'), '10 281');
  await app.press(t('add.number.submit'));
  await capture('shop-check-invalid-number');
  await app.enterText(t('add.number.label'), '10281');
  await app.press(t('add.number.submit'));
  await capture('shop-check-camera-denied');
});
