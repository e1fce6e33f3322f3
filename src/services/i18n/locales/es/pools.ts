import type { pools as english } from '../en/pools';

export const pools: typeof english = {
  newTitle: 'Nueva piscina o spa',
  editTitle: { pool: 'Datos de la piscina', spa: 'Datos del spa' },
  name: 'Nombre',
  namePlaceholder: 'Por ejemplo, Jardín',
  kindLabel: 'Tipo',
  kind: {
    pool: 'Piscina',
    spa: 'Spa',
  },
  volume: 'Volumen',
  volumeHint: 'Todas las dosis se calculan a partir de él.',
  calculateVolume: 'Calcular el volumen',
  unlikelyVolume: {
    title: 'Comprueba el volumen',
    pool: '{{volume}} es poco habitual en una piscina, y todas las dosis dependen de ello.',
    spa: '{{volume}} es poco habitual en un spa, y todas las dosis dependen de ello.',
    change: 'Corregir',
  },
  linerLabel: 'Revestimiento',
  liner: {
    plaster: 'Obra o gresite',
    vinyl: 'Liner',
    fiberglass: 'Poliéster',
    other: 'Otro',
  },
  spaShell: 'Acrílico u otro',
  sanitizerLabel: 'Desinfectante',
  sanitizer: {
    chlorine: 'Cloro',
    salt: 'Clorador salino',
    bromine: 'Bromo',
    ionized: 'Ionizador',
  },
  saltMin: 'Sal mínima',
  saltMax: 'Sal máxima',
  saltHint: 'Usa el rango del manual de tu clorador. Los europeos suelen pedir de 3 a 5\u00a0g/L.',
  saltOrder: 'No puede ser menor que la mínima.',
  presetLabel: 'Objetivos recomendados',
  preset: {
    standard: 'Estándar',
    tablets: 'Pastillas de cloro',
    indoor: 'Cubierta',
    europe: 'Europa',
  },
  presetDescription: {
    standard: 'Sirve para la mayoría de los casos.',
    tablets: 'Más alcalinidad, porque las pastillas son ácidas.',
    indoor: 'Poco o ningún estabilizante, porque no hay sol.',
    europe: 'El pH más bajo que aconsejan las tiendas europeas.',
  },
  notes: 'Notas',
  delete: {
    button: { pool: 'Eliminar esta piscina', spa: 'Eliminar este spa' },
    title: '¿Eliminar {{name}}?',
    message:
      'También se eliminan todos sus análisis, dosis y mantenimientos. No se puede deshacer.',
  },
};
