import type { backup as english } from '../en/backup';
import type { Translation } from '../types';

export const backup: Translation<typeof english> = {
  title: 'Copia de seguridad',
  backUpNow: 'Hacer copia ahora',
  shareFile: 'Compartir el archivo',
  lastBackup: 'Última copia: {{date}}',
  noBackup: 'Aún no hay copia',
  introTitle: 'Guarda una copia a salvo',
  introMessage:
    'Tu colección solo existe en este móvil. La copia es un archivo, con las fotos, que guardas donde quieras.',
  changes_one: '{{count, number}} cambio desde entonces',
  changes_other: '{{count, number}} cambios desde entonces',
  counts: {
    setCount_one: 'Set',
    setCount_other: 'Sets',
    minifigCount_one: 'Minifigura',
    minifigCount_other: 'Minifiguras',
    wishlistSetCount_one: 'Deseo',
    wishlistSetCount_other: 'Deseos',
    collectionCount_one: 'Colección',
    collectionCount_other: 'Colecciones',
    locationCount_one: 'Lugar',
    locationCount_other: 'Lugares',
    photoCount_one: 'Foto',
    photoCount_other: 'Fotos',
  },
  writing: 'Creando y comprobando la copia',
  keepOpen: 'Mantén Studshelf abierto hasta que termine.',
  saved: {
    title: 'Copia guardada',
    message: '{{fileName}} se ha comprobado y guardado. Conserva también una copia fuera de este móvil.',
  },
  shared: {
    title: 'Comprueba que ha llegado',
    message:
      'Studshelf no puede saber si se envió {{fileName}}, así que la fecha de tu última copia no cambia.',
  },
  reminder: {
    title: 'Toca hacer una copia',
    never: 'Tu colección solo está en este móvil',
    last: 'Última: {{date}}',
    action: 'Guardar',
  },
  restore: {
    title: 'Restaurar',
    introTitle: 'Restaurar una copia',
    introMessage: 'Elige un archivo de copia de Studshelf. Verás lo que contiene antes de que cambie nada.',
    chooseFile: 'Elegir un archivo',
    chooseAnother: 'Elegir otro archivo',
    undo: 'Deshacer la restauración',
    checking: 'Comprobando la copia',
    restoring: 'Restaurando tu colección',
    previewTitle: 'Copia del {{date}}',
    previewMessage: 'El archivo está completo y se puede restaurar.',
    undoMessage: 'Así estaba tu colección justo antes de la última restauración.',
    undoTitle: '¿Deshacer la última restauración?',
    keep: 'Dejarlo como está',
    warningTitle: 'Esto sustituye todo lo de este móvil',
    warningMessage_one:
      'Ahora tienes {{count, number}} artículo. Studshelf guarda una copia para que puedas deshacerlo.',
    warningMessage_other:
      'Ahora tienes {{count, number}} artículos. Studshelf guarda una copia para que puedas deshacerlo.',
    confirm: 'Restaurar esta copia',
    doneTitle: 'Tu colección ha vuelto',
    doneMessage: 'Se han restaurado los sets, lugares, fotos y ajustes.',
    showCollection: 'Ver mi colección',
  },
  problems: {
    unreadable: {
      title: 'Copia ilegible',
      message: 'El archivo está dañado o no es una copia de Studshelf.',
    },
    newerFormat: {
      title: 'Actualiza Studshelf primero',
      message: 'Esta copia se hizo con una versión más reciente de la app.',
    },
    diskFull: {
      title: 'No hay espacio suficiente',
      message: 'Libera espacio en este móvil e inténtalo de nuevo.',
    },
    tooLarge: {
      title: 'La copia es demasiado grande',
      message: 'Una copia admite hasta 100.000 archivos y 200 MB de datos además de las fotos.',
    },
    failed: {
      title: 'No ha funcionado',
      message: 'Comprueba el espacio libre y la carpeta, e inténtalo de nuevo.',
    },
  },
};
