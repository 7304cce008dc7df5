import type { explore as english } from '../en/explore';
import type { Translation } from '../types';

export const explore: Translation<typeof english> = {
  subtitle: 'Todos los temas, sin conexión',
  search: {
    placeholder: 'Buscar en el catálogo',
    sets: 'Sets',
    noResultTitle: 'No está en el catálogo',
    noResultMessage: 'Ningún set coincide con «{{query}}». Prueba con su número o con menos palabras.',
    addCustomSet: 'Añadir a mano',
    truncated: 'Estos son los {{resultCount}} mejores resultados. Añade una palabra para afinar.',
  },
  themes: {
    title: 'Temas',
    owned: 'Tus temas',
    other: 'Más temas',
    all: 'Todos los temas',
    find: 'Buscar un tema',
    noResultTitle: 'Ningún tema se llama así',
    progress: 'Tienes {{ownedSetCount, number}} de {{setCount, number}}',
    missingTitle: 'Este tema ya no está en el catálogo',
  },
  filters: {
    all: 'Todos',
    owned: 'Los tengo',
    notOwned: 'Me faltan',
    noneOwned: 'Aún no tienes ninguno',
    allOwned: 'Los tienes todos',
    showAll: 'Ver todos los sets',
  },
  actions: {
    add: 'Añadir {{name}}',
    addToWishlist: 'Añadir {{name}} a la lista de deseos',
    changeWishlist: '{{name}} está en la lista de deseos',
    chooseWishlist: '¿En qué lista de deseos?',
    tapToRemove: 'Está en esta lista. Toca para quitarlo.',
  },
  queue: {
    title: 'Por montar',
    setCount_one: '{{count, number}} set en espera',
    setCount_other: '{{count, number}} sets en espera',
    emptyTitle: 'Nada en espera',
    emptyMessage: 'Aquí aparecen los sets sellados y desmontados.',
    selectRandom: 'Elige por mí',
    selectAgain: 'Elegir otro',
    selecting: 'Mezclando…',
    randomSetTitle: 'Tu próximo montaje',
    previousRandomSet: 'Última elección',
    markBuilt: 'Marcar como montado',
    markedBuilt: '{{name}} está montado',
  },
};
