export const onboarding = {
  tagline: 'Know what you own, and where it lives.',
  privacy: 'No account. It all stays on your phone.',
  addFirstSet: 'Add your first set',
  importOrRestore: 'Import or restore',
  import: 'Import a list',
  importHint: 'A spreadsheet, or an export from another site',
  restore: 'Restore a backup',
  restoreHint: 'A Studshelf backup from another phone',
  skip: 'Skip',
  defaultCollectionName: 'My Collection',
};
