import type { reports as english } from '../en/reports';
import type { Translation } from '../types';

export const reports: Translation<typeof english> = {
  insurance: {
    title: 'PDF para el seguro',
    hint: 'Todo por lugares, con su valor',
    includePhotos: 'Incluir mis fotos',
    includePhotosHint: 'La primera foto de cada artículo',
    privacyTitle: 'Para ti y tu aseguradora',
    privacyMessage: 'El PDF muestra lo que pagaste y dónde está todo.',
    share: 'Guardar o compartir el PDF',
    print: 'Imprimir',
    documentTitle: 'Inventario para el seguro',
    looseMinifigs_one: 'Minifigura suelta',
    looseMinifigs_other: 'Minifiguras sueltas',
    pricePaid: 'Precio pagado',
    source: 'Origen',
    own: 'Propietario',
    estimate: 'Estimación',
    subtotal: 'Subtotal',
    total: 'Total',
    continued: 'continuación',
    legend:
      'Importes en {{currency}}. Cada valor es del propietario o una estimación de reventa del catálogo del {{catalogDate}}. ≈ significa aprox.: el importe incluye una estimación o una conversión de moneda.',
  },
  share: {
    setTitle: 'Compartir set',
    collectionTitle: 'Compartir colección',
    signature: 'Compartido desde Studshelf',
  },
};
