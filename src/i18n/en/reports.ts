export const reports = {
  insurance: {
    title: 'Insurance PDF',
    hint: 'Every item by location, with values',
    includePhotos: 'Include my photos',
    includePhotosHint: 'The first photo of each item',
    privacyTitle: 'For you and your insurer',
    privacyMessage: 'The PDF shows what you paid and where everything is.',
    share: 'Save or share the PDF',
    print: 'Print',
    documentTitle: 'Insurance inventory',
    looseMinifigs_one: 'Loose minifigure',
    looseMinifigs_other: 'Loose minifigures',
    pricePaid: 'Price paid',
    source: 'Source',
    own: 'Owner',
    estimate: 'Estimate',
    subtotal: 'Subtotal',
    total: 'Total',
    continued: 'continued',
    legend:
      'Amounts are in {{currency}}. A value is the owner’s own or a resale estimate from the catalog of {{catalogDate}}. ≈ means approx.: the amount contains an estimate or a currency conversion.',
  },
  share: {
    setTitle: 'Share set',
    collectionTitle: 'Share collection',
    signature: 'Shared from Studshelf',
  },
};
