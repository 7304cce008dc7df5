import type { explore as english } from '../en/explore';
import type { Translation } from '../types';

export const explore: Translation<typeof english> = {
  subtitle: 'Tous les thèmes, hors ligne',
  search: {
    placeholder: 'Chercher un set',
    sets: 'Sets',
    noResultTitle: 'Absent du catalogue',
    noResultMessage: 'Aucun set ne correspond à « {{query}} ». Essayez son numéro ou moins de mots.',
    addCustomSet: 'Ajouter à la main',
    truncated: 'Voici les {{resultCount}} meilleurs résultats. Ajoutez un mot pour affiner.',
  },
  themes: {
    title: 'Thèmes',
    owned: 'Vos thèmes',
    other: 'Autres thèmes',
    all: 'Tous les thèmes',
    find: 'Chercher un thème',
    noResultTitle: 'Aucun thème trouvé',
    progress: 'Possédés : {{ownedSetCount, number}} sur {{setCount, number}}',
    missingTitle: 'Ce thème n’est plus dans le catalogue',
  },
  filters: {
    all: 'Tous',
    owned: 'Possédés',
    notOwned: 'Manquants',
    noneOwned: 'Vous n’en avez encore aucun',
    allOwned: 'Vous les avez tous',
    showAll: 'Voir tous les sets',
  },
  actions: {
    add: 'Ajouter {{name}}',
    addToWishlist: 'Ajouter {{name}} à la liste d’envies',
    changeWishlist: '{{name}} est dans la liste d’envies',
    chooseWishlist: 'Dans quelle liste d’envies ?',
    tapToRemove: 'Dans cette liste. Touchez pour le retirer.',
  },
  queue: {
    title: 'À monter',
    setCount_one: '{{count, number}} set en attente',
    setCount_other: '{{count, number}} sets en attente',
    emptyTitle: 'Rien en attente',
    emptyMessage: 'Les sets scellés et démontés apparaissent ici.',
    selectRandom: 'Choisir pour moi',
    selectAgain: 'En choisir un autre',
    selecting: 'Tirage en cours…',
    randomSetTitle: 'Votre prochain montage',
    previousRandomSet: 'Dernier tirage',
    markBuilt: 'Marquer comme monté',
    markedBuilt: '{{name}} est monté',
  },
};
