import type { backup as english } from '../en/backup';
import type { Translation } from '../types';

export const backup: Translation<typeof english> = {
  title: 'Backup',
  backUpNow: 'Jetzt sichern',
  shareFile: 'Datei stattdessen teilen',
  lastBackup: 'Letztes Backup: {{date}}',
  noBackup: 'Noch kein Backup',
  introTitle: 'Bewahre eine Kopie sicher auf',
  introMessage:
    'Deine Sammlung gibt es nur auf diesem Handy. Ein Backup ist eine Datei samt Fotos. Den Speicherort wählst du.',
  changes_one: '{{count, number}} Änderung seitdem',
  changes_other: '{{count, number}} Änderungen seitdem',
  counts: {
    setCount_one: 'Set',
    setCount_other: 'Sets',
    minifigCount_one: 'Minifigur',
    minifigCount_other: 'Minifiguren',
    wishlistSetCount_one: 'Wunsch',
    wishlistSetCount_other: 'Wünsche',
    collectionCount_one: 'Sammlung',
    collectionCount_other: 'Sammlungen',
    locationCount_one: 'Ort',
    locationCount_other: 'Orte',
    photoCount_one: 'Foto',
    photoCount_other: 'Fotos',
  },
  writing: 'Backup wird erstellt und geprüft',
  keepOpen: 'Lass Studshelf geöffnet, bis alles fertig ist.',
  saved: {
    title: 'Backup gespeichert',
    message:
      '{{fileName}} wurde geprüft und gespeichert. Bewahre auch eine Kopie außerhalb dieses Handys auf.',
  },
  shared: {
    title: 'Prüfe, ob es angekommen ist',
    message:
      'Studshelf kann nicht sehen, ob {{fileName}} gesendet wurde. Das Datum des letzten Backups bleibt daher unverändert.',
  },
  reminder: {
    title: 'Zeit für ein Backup',
    never: 'Deine Sammlung ist nur auf diesem Handy',
    last: 'Zuletzt: {{date}}',
    action: 'Sichern',
  },
  restore: {
    title: 'Wiederherstellen',
    introTitle: 'Backup wiederherstellen',
    introMessage: 'Wähle eine Backup-Datei von Studshelf. Du siehst ihren Inhalt, bevor sich etwas ändert.',
    chooseFile: 'Datei wählen',
    chooseAnother: 'Andere Datei wählen',
    undo: 'Wiederherstellung zurücknehmen',
    checking: 'Backup wird geprüft',
    restoring: 'Sammlung wird wiederhergestellt',
    previewTitle: 'Backup vom {{date}}',
    previewMessage: 'Die Datei ist vollständig und lässt sich wiederherstellen.',
    undoMessage: 'So war deine Sammlung direkt vor der letzten Wiederherstellung.',
    undoTitle: 'Wiederherstellung zurücknehmen?',
    keep: 'Alles so lassen',
    warningTitle: 'Das ersetzt alles auf diesem Handy',
    warningMessage_one:
      'Du hast jetzt {{count, number}} Objekt. Studshelf behält eine Kopie, damit du es zurücknehmen kannst.',
    warningMessage_other:
      'Du hast jetzt {{count, number}} Objekte. Studshelf behält eine Kopie, damit du es zurücknehmen kannst.',
    confirm: 'Dieses Backup wiederherstellen',
    doneTitle: 'Deine Sammlung ist zurück',
    doneMessage: 'Sets, Orte, Fotos und Einstellungen wurden wiederhergestellt.',
    showCollection: 'Meine Sammlung anzeigen',
  },
  problems: {
    unreadable: {
      title: 'Backup nicht lesbar',
      message: 'Die Datei ist beschädigt oder kein Studshelf-Backup.',
    },
    newerFormat: {
      title: 'Aktualisiere zuerst Studshelf',
      message: 'Dieses Backup stammt aus einer neueren Version der App.',
    },
    diskFull: {
      title: 'Nicht genug Speicher',
      message: 'Gib Speicher auf diesem Handy frei und versuche es erneut.',
    },
    tooLarge: {
      title: 'Dieses Backup ist zu groß',
      message: 'Ein Backup darf bis zu 100.000 Dateien und neben den Fotos 200 MB Sammlungsdaten enthalten.',
    },
    failed: {
      title: 'Das hat nicht geklappt',
      message: 'Prüfe den freien Speicher und den Speicherort und versuche es erneut.',
    },
  },
};
