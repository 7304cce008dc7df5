import type { reports as english } from '../en/reports';
import type { Translation } from '../types';

export const reports: Translation<typeof english> = {
  insurance: {
    title: 'Versicherungs-PDF',
    hint: 'Alle Objekte nach Ort, mit Werten',
    includePhotos: 'Meine Fotos einfügen',
    includePhotosHint: 'Das erste Foto jedes Objekts',
    privacyTitle: 'Für dich und deine Versicherung',
    privacyMessage: 'Das PDF zeigt, was du bezahlt hast und wo alles steht.',
    share: 'PDF speichern oder teilen',
    print: 'Drucken',
    documentTitle: 'Versicherungsinventar',
    looseMinifigs_one: 'Einzelne Minifigur',
    looseMinifigs_other: 'Einzelne Minifiguren',
    pricePaid: 'Kaufpreis',
    source: 'Quelle',
    own: 'Besitzer',
    estimate: 'Schätzung',
    subtotal: 'Zwischensumme',
    total: 'Gesamt',
    continued: 'Fortsetzung',
    legend:
      'Beträge in {{currency}}. Ein Wert stammt vom Besitzer oder ist eine Schätzung aus dem Katalog vom {{catalogDate}}. ≈ bedeutet ca.: Der Betrag enthält eine Schätzung oder eine Umrechnung.',
  },
  share: {
    setTitle: 'Set teilen',
    collectionTitle: 'Sammlung teilen',
    signature: 'Geteilt aus Studshelf',
  },
};
