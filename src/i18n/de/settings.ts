import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  appearance: 'Darstellung',
  themeMode: {
    light: 'Hell',
    dark: 'Dunkel',
    system: 'System',
  },
  language: 'Sprache',
  currency: 'Währung',
  currencyHint: 'Eingegebene Preise behalten ihre Währung. Summen werden umgerechnet.',
  noExchangeRate: 'Kein Wechselkurs: Andere Währungen werden nicht umgerechnet',
  yourData: 'Deine Daten',
  import: 'Importieren',
  export: 'Exportieren',
  catalogAndPrivacy: 'Katalog und Datenschutz',
  analytics: 'Anonyme Nutzungsdaten teilen',
  analyticsHint: 'Genutzte Funktionen und Fehlertypen. Nie deine Sammlung.',
  catalog: {
    title: 'Katalog',
    status: '{{sets}}\nStand: {{date}}',
    checkNow: 'Prüfen',
    checking: 'Suche nach neuem Katalog…',
    updating: 'Wird aktualisiert… Du kannst die App weiter nutzen.',
    updated: 'Katalog aktualisiert',
    unchanged: 'Dein Katalog ist aktuell',
    failed: 'Katalog nicht aktualisiert',
    failure: {
      offline: 'Du bist offline. Verbinde dich mit dem Internet und prüfe erneut.',
      unreachable: 'Der Katalogserver ist nicht erreichbar. Versuch es später noch einmal.',
      timeout: 'Die Verbindung stockt. Versuch es bei besserem Empfang noch einmal.',
      serverError: 'Der Katalogserver hat ein Problem. Versuch es später noch einmal.',
      corrupt: 'Der Download war beschädigt. Versuch es später noch einmal.',
      tooLarge: 'Der neue Katalog überschreitet das Limit von 50 MB (entpackt 300 MB). Aktualisiere die App.',
      storage: 'Er konnte nicht gespeichert werden. Gib Speicher frei und versuch es noch einmal.',
    },
  },
  about: {
    title: 'Über Studshelf',
    version: 'Version {{version}}',
    privacyTitle: 'Deine Sammlung bleibt auf diesem Gerät',
    privacyMessage:
      'Kein Konto, kein Upload. Die App geht nur für den Katalog, für Set-Bilder und, wenn du es erlaubst, für anonyme Nutzungsdaten online.',
    credits: 'Quellen',
    catalogCredit: 'Sets, Minifiguren und Bilder',
    centralBank: 'Europäische Zentralbank',
    ratesCredit: 'Wechselkurse',
    iconsCredit: 'Symbole, unter CC BY 4.0',
    estimates: 'Wiederverkaufswerte und Auslaufdaten sind Schätzungen.',
    trademark:
      'LEGO® ist eine Marke der LEGO Gruppe, die Studshelf weder sponsert noch autorisiert oder unterstützt. Diese App steht in keiner Verbindung zur LEGO Gruppe.',
  },
};
