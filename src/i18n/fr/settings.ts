import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  appearance: 'Apparence',
  themeMode: {
    light: 'Clair',
    dark: 'Sombre',
    system: 'Système',
  },
  language: 'Langue',
  currency: 'Devise',
  currencyHint: 'Les prix saisis gardent leur devise. Les totaux sont convertis.',
  noExchangeRate: 'Aucun taux de change : les autres devises ne sont pas converties',
  yourData: 'Vos données',
  import: 'Importer',
  export: 'Exporter',
  catalogAndPrivacy: 'Catalogue et confidentialité',
  analytics: 'Statistiques d’usage anonymes',
  analyticsHint: 'Fonctions utilisées et types d’erreur. Jamais votre collection.',
  catalog: {
    title: 'Catalogue',
    status: '{{sets}}\nMis à jour le {{date}}',
    checkNow: 'Vérifier',
    checking: 'Recherche d’un nouveau catalogue…',
    updating: 'Mise à jour… Vous pouvez continuer à utiliser l’app.',
    updated: 'Catalogue mis à jour',
    unchanged: 'Votre catalogue est à jour',
    failed: 'Catalogue non mis à jour',
    failure: {
      offline: 'Vous êtes hors ligne. Connectez-vous à Internet et réessayez.',
      unreachable: 'Le serveur du catalogue est injoignable. Réessayez plus tard.',
      timeout: 'La connexion s’est interrompue. Réessayez avec un meilleur signal.',
      serverError: 'Le serveur du catalogue rencontre un problème. Réessayez plus tard.',
      corrupt: 'Le téléchargement était endommagé. Réessayez plus tard.',
      tooLarge: 'Le nouveau catalogue dépasse la limite de 50 Mo (300 Mo décompressé). Mettez l’app à jour.',
      storage: 'Il n’a pas pu être enregistré. Libérez de l’espace et réessayez.',
    },
  },
  about: {
    title: 'À propos',
    version: 'Version {{version}}',
    privacyTitle: 'Votre collection reste sur cet appareil',
    privacyMessage:
      'Ni compte ni envoi. L’app ne se connecte que pour le catalogue, les images et, si vous l’acceptez, des statistiques anonymes.',
    credits: 'Crédits',
    catalogCredit: 'Sets, figurines et images',
    centralBank: 'Banque centrale européenne',
    ratesCredit: 'Taux de change',
    iconsCredit: 'Icônes, sous licence CC BY 4.0',
    estimates: 'Les valeurs de revente et les dates de retrait sont des estimations.',
    trademark:
      'LEGO® est une marque du Groupe LEGO, qui ne parraine, n’autorise ni n’approuve Studshelf. Cette app n’est pas affiliée au Groupe LEGO.',
  },
};
