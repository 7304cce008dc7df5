import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  appearance: 'Apariencia',
  themeMode: {
    light: 'Claro',
    dark: 'Oscuro',
    system: 'Sistema',
  },
  language: 'Idioma',
  currency: 'Moneda',
  currencyHint: 'Los precios que anotaste conservan su moneda. Los totales se convierten.',
  noExchangeRate: 'Sin tipo de cambio: no se convierten otras monedas',
  yourData: 'Tus datos',
  import: 'Importar',
  export: 'Exportar',
  catalogAndPrivacy: 'Catálogo y privacidad',
  analytics: 'Enviar datos de uso anónimos',
  analyticsHint: 'Funciones usadas y tipos de error. Nunca tu colección.',
  catalog: {
    title: 'Catálogo',
    status: '{{sets}}\nActualizado el {{date}}',
    checkNow: 'Comprobar',
    checking: 'Buscando un catálogo nuevo…',
    updating: 'Actualizando… Puedes seguir usando la app.',
    updated: 'Catálogo actualizado',
    unchanged: 'Tu catálogo está al día',
    failed: 'Catálogo no actualizado',
    failure: {
      offline: 'No tienes conexión. Conéctate a internet y vuelve a comprobar.',
      unreachable: 'No se pudo contactar con el servidor. Inténtalo más tarde.',
      timeout: 'La conexión se detuvo. Inténtalo con mejor señal.',
      serverError: 'El servidor tiene un problema. Inténtalo más tarde.',
      corrupt: 'La descarga llegó dañada. Inténtalo más tarde.',
      tooLarge: 'El catálogo nuevo supera el límite de 50 MB (300 MB descomprimido). Actualiza la app.',
      storage: 'No se pudo guardar. Libera espacio e inténtalo de nuevo.',
    },
  },
  about: {
    title: 'Acerca de Studshelf',
    version: 'Versión {{version}}',
    privacyTitle: 'Tu colección se queda en este dispositivo',
    privacyMessage:
      'Sin cuenta y sin subir nada. La app solo se conecta para el catálogo, las imágenes y, si lo permites, los datos de uso anónimos.',
    credits: 'Créditos',
    catalogCredit: 'Sets, minifiguras e imágenes',
    centralBank: 'Banco Central Europeo',
    ratesCredit: 'Tipos de cambio',
    iconsCredit: 'Iconos, con licencia CC BY 4.0',
    estimates: 'Los valores de reventa y las fechas de retirada son estimaciones.',
    trademark:
      'LEGO® es una marca de LEGO Group, que no patrocina, autoriza ni respalda Studshelf. Esta app no está afiliada a LEGO Group.',
  },
};
