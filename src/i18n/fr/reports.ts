import type { reports as english } from '../en/reports';
import type { Translation } from '../types';

export const reports: Translation<typeof english> = {
  insurance: {
    title: 'PDF pour l’assurance',
    hint: 'Tous les articles par lieu, avec leur valeur',
    includePhotos: 'Inclure mes photos',
    includePhotosHint: 'La première photo de chaque article',
    privacyTitle: 'Pour vous et votre assureur',
    privacyMessage: 'Le PDF indique vos prix d’achat et où tout se trouve.',
    share: 'Enregistrer ou partager le PDF',
    print: 'Imprimer',
    documentTitle: 'Inventaire d’assurance',
    looseMinifigs_one: 'Figurine seule',
    looseMinifigs_other: 'Figurines seules',
    pricePaid: 'Prix payé',
    source: 'Source',
    own: 'Propriétaire',
    estimate: 'Estimation',
    subtotal: 'Sous-total',
    total: 'Total',
    continued: 'suite',
    legend:
      'Montants en {{currency}}. Une valeur vient du propriétaire ou d’une estimation de revente du catalogue du {{catalogDate}}. ≈ signifie env. : le montant contient une estimation ou une conversion.',
  },
  share: {
    setTitle: 'Partager le set',
    collectionTitle: 'Partager la collection',
    signature: 'Partagé depuis Studshelf',
  },
};
