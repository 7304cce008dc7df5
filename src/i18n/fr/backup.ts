import type { backup as english } from '../en/backup';
import type { Translation } from '../types';

export const backup: Translation<typeof english> = {
  title: 'Sauvegarde',
  backUpNow: 'Sauvegarder maintenant',
  shareFile: 'Partager plutôt le fichier',
  lastBackup: 'Dernière sauvegarde : {{date}}',
  noBackup: 'Aucune sauvegarde',
  introTitle: 'Gardez une copie en lieu sûr',
  introMessage:
    'Votre collection n’existe que sur ce téléphone. Une sauvegarde est un seul fichier, photos comprises, enregistré où vous voulez.',
  changes_one: '{{count, number}} modification depuis',
  changes_other: '{{count, number}} modifications depuis',
  counts: {
    setCount_one: 'Set',
    setCount_other: 'Sets',
    minifigCount_one: 'Figurine',
    minifigCount_other: 'Figurines',
    wishlistSetCount_one: 'Envie',
    wishlistSetCount_other: 'Envies',
    collectionCount_one: 'Collection',
    collectionCount_other: 'Collections',
    locationCount_one: 'Lieu',
    locationCount_other: 'Lieux',
    photoCount_one: 'Photo',
    photoCount_other: 'Photos',
  },
  writing: 'Création et vérification de la sauvegarde',
  keepOpen: 'Gardez Studshelf ouvert jusqu’à la fin.',
  saved: {
    title: 'Sauvegarde enregistrée',
    message: '{{fileName}} a été vérifié et enregistré. Gardez aussi une copie hors de ce téléphone.',
  },
  shared: {
    title: 'Vérifiez qu’il est bien arrivé',
    message:
      'Studshelf ne peut pas savoir si {{fileName}} a été envoyé : la date de votre dernière sauvegarde reste la même.',
  },
  reminder: {
    title: 'Pensez à sauvegarder',
    never: 'Votre collection n’est que sur ce téléphone',
    last: 'Dernière : {{date}}',
    action: 'Sauvegarder',
  },
  restore: {
    title: 'Restaurer',
    introTitle: 'Restaurer une sauvegarde',
    introMessage: 'Choisissez une sauvegarde Studshelf. Vous verrez son contenu avant tout changement.',
    chooseFile: 'Choisir un fichier',
    chooseAnother: 'Choisir un autre fichier',
    undo: 'Annuler la restauration',
    checking: 'Vérification de la sauvegarde',
    restoring: 'Restauration de votre collection',
    previewTitle: 'Sauvegarde du {{date}}',
    previewMessage: 'Le fichier est complet et peut être restauré.',
    undoMessage: 'Voici votre collection juste avant la dernière restauration.',
    undoTitle: 'Annuler la dernière restauration ?',
    keep: 'Ne rien changer',
    warningTitle: 'Cela remplace tout sur ce téléphone',
    warningMessage_one:
      'Vous avez {{count, number}} article. Studshelf en garde une copie pour que vous puissiez annuler.',
    warningMessage_other:
      'Vous avez {{count, number}} articles. Studshelf en garde une copie pour que vous puissiez annuler.',
    confirm: 'Restaurer cette sauvegarde',
    doneTitle: 'Votre collection est de retour',
    doneMessage: 'Les sets, lieux, photos et réglages ont été restaurés.',
    showCollection: 'Voir ma collection',
  },
  problems: {
    unreadable: {
      title: 'Sauvegarde illisible',
      message: 'Le fichier est endommagé ou n’est pas une sauvegarde Studshelf.',
    },
    newerFormat: {
      title: 'Mettez d’abord Studshelf à jour',
      message: 'Cette sauvegarde vient d’une version plus récente de l’app.',
    },
    diskFull: {
      title: 'Espace insuffisant',
      message: 'Libérez de l’espace sur ce téléphone, puis réessayez.',
    },
    tooLarge: {
      title: 'Sauvegarde trop volumineuse',
      message: 'Une sauvegarde peut contenir 100 000 fichiers et 200 Mo de données en plus des photos.',
    },
    failed: {
      title: 'Cela n’a pas fonctionné',
      message: 'Vérifiez l’espace libre et l’emplacement du fichier, puis réessayez.',
    },
  },
};
