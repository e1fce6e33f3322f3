import type { usage as english } from '../en/usage';

export const usage: typeof english = {
  totalCost: 'Coste total',
  cost: 'Coste: {{cost}}',
  additions_one: '{{total}} dosis',
  additions_other: '{{total}} dosis',
  unpriced_one: 'No incluye {{count}} producto sin precio.',
  unpriced_other: 'No incluye {{count}} productos sin precio.',
  setPrice: 'Poner precio',
  noPrice: 'Falta el precio',
  noPrices: 'Para ver los costes, toca un producto e indica su envase y su precio.',
  priceRule:
    'Cada dosis conserva el precio con el que se anotó. Las que no lo tenían usan el precio actual.',
  loading: 'Aún se están cargando entradas anteriores, así que los totales pueden aumentar.',
  empty: {
    title: 'Nada añadido en este periodo',
    message: 'Anota lo que añades para ver cuánto usas y cuánto cuesta.',
    logAddition: 'Anotar una dosis',
  },
};
