export const backup = {
  title: 'Backup',
  backUpNow: 'Back up now',
  shareFile: 'Share the file instead',
  lastBackup: 'Last backup: {{date}}',
  noBackup: 'No backup yet',
  introTitle: 'Keep a copy somewhere safe',
  introMessage:
    'Your collection exists only on this phone. A backup is one file, photos included, saved where you choose.',
  changes_one: '{{count, number}} change since',
  changes_other: '{{count, number}} changes since',
  counts: {
    setCount: 'Sets',
    minifigCount: 'Minifigures',
    wishlistSetCount: 'Wishes',
    collectionCount: 'Collections',
    locationCount: 'Locations',
    photoCount: 'Photos',
  },
  writing: 'Writing and checking your backup',
  keepOpen: 'Keep Studshelf open until this finishes.',
  saved: {
    title: 'Backup saved',
    message: '{{fileName}} was checked and saved. Keep a copy outside this phone too.',
  },
  shared: {
    title: 'Check that it arrived',
    message: 'Studshelf can’t tell whether {{fileName}} was sent, so your last backup date stays as it is.',
  },
  reminder: {
    title: 'Time for a backup',
    never: 'Your collection is only on this phone',
    last: 'Last one: {{date}}',
    action: 'Back up',
  },
  restore: {
    title: 'Restore',
    introTitle: 'Restore a backup',
    introMessage: 'Choose a Studshelf backup file. You’ll see what it holds before anything changes.',
    chooseFile: 'Choose a file',
    chooseAnother: 'Choose another file',
    undo: 'Undo restore',
    checking: 'Checking the backup',
    restoring: 'Restoring your collection',
    previewTitle: 'Backup from {{date}}',
    previewMessage: 'The file is complete and can be restored.',
    undoMessage: 'This is your collection as it was just before the last restore.',
    undoTitle: 'Undo the last restore?',
    keep: 'Keep things as they are',
    warningTitle: 'This replaces everything on this phone',
    warningMessage_one:
      'You have {{count, number}} item now. Studshelf keeps a copy, so you can undo the restore.',
    warningMessage_other:
      'You have {{count, number}} items now. Studshelf keeps a copy, so you can undo the restore.',
    confirm: 'Restore this backup',
    doneTitle: 'Your collection is back',
    doneMessage: 'Sets, locations, photos and settings were restored.',
    showCollection: 'Show my collection',
  },
  problems: {
    unreadable: {
      title: 'Backup unreadable',
      message: 'The file is damaged or isn’t a Studshelf backup.',
    },
    newerFormat: {
      title: 'Update Studshelf first',
      message: 'This backup was made by a newer version of the app.',
    },
    diskFull: {
      title: 'Not enough storage',
      message: 'Free up some space on this phone, then try again.',
    },
    tooLarge: {
      title: 'This backup is too large',
      message: 'A backup can hold up to 100,000 files and 200 MB of collection data besides its photos.',
    },
    failed: {
      title: 'That didn’t work',
      message: 'Check your free storage and the file’s location, then try again.',
    },
  },
};
