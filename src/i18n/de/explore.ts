import type { explore as english } from '../en/explore';
import type { Translation } from '../types';

export const explore: Translation<typeof english> = {
  subtitle: 'Alle Themen, auch offline',
  search: {
    placeholder: 'Im Katalog suchen',
    sets: 'Sets',
    noResultTitle: 'Nicht im Katalog',
    noResultMessage: 'Kein Set passt zu „{{query}}“. Versuche es mit der Nummer oder weniger Wörtern.',
    addCustomSet: 'Von Hand hinzufügen',
    truncated: 'Das sind die besten {{resultCount}} Treffer. Ein weiteres Wort grenzt sie ein.',
  },
  themes: {
    title: 'Themen',
    owned: 'Deine Themen',
    other: 'Weitere Themen',
    all: 'Alle Themen',
    find: 'Thema suchen',
    noResultTitle: 'Kein Thema heißt so',
    progress: '{{ownedSetCount, number}} von {{setCount, number}} im Besitz',
    missingTitle: 'Dieses Thema ist nicht mehr im Katalog',
  },
  filters: {
    all: 'Alle',
    owned: 'Im Besitz',
    notOwned: 'Fehlen noch',
    noneOwned: 'Davon hast du noch keins',
    allOwned: 'Du hast hier jedes Set',
    showAll: 'Alle Sets anzeigen',
  },
  actions: {
    add: '{{name}} hinzufügen',
    addToWishlist: '{{name}} auf die Wunschliste setzen',
    changeWishlist: '{{name}} steht auf der Wunschliste',
    chooseWishlist: 'Auf wessen Wunschliste?',
    tapToRemove: 'Auf dieser Liste. Zum Entfernen tippen.',
  },
  queue: {
    title: 'Bauliste',
    setCount_one: '{{count, number}} Set wartet',
    setCount_other: '{{count, number}} Sets warten',
    emptyTitle: 'Nichts zu bauen',
    emptyMessage: 'Versiegelte und zerlegte Sets reihen sich hier ein.',
    selectRandom: 'Wähl für mich',
    selectAgain: 'Ein anderes wählen',
    selecting: 'Wird gemischt…',
    randomSetTitle: 'Dein nächster Bau',
    previousRandomSet: 'Zuletzt gewählt',
    markBuilt: 'Als gebaut markieren',
    markedBuilt: '{{name}} ist gebaut',
  },
};
