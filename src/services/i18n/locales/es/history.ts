import type { history as english } from '../en/history';

export const history: typeof english = {
  collectionLabel: 'Tipo de entrada',
  collection: { tests: 'Análisis', additions: 'Dosis', maintenanceEvents: 'Mantenimiento' },
  add: 'Añadir',
  addTo: {
    tests: 'Añadir un análisis',
    additions: 'Añadir una dosis',
    maintenanceEvents: 'Añadir mantenimiento',
  },
  search: {
    label: 'Buscar en notas y nombres',
    placeholder: 'Buscar',
    clear: 'Borrar la búsqueda',
  },
  outOfRange: '{{count}} fuera de rango',
  deleteRecord: 'Eliminar la entrada ({{time}})',
  loading: 'Cargando entradas anteriores',
  empty: {
    title: 'Aún no hay entradas',
    tests: 'Aquí se conservan todos los análisis que guardes.',
    additions: 'Anota cada producto que añadas para no repetir nunca una dosis.',
    maintenanceEvents:
      'Anota el cepillado, la limpieza del filtro y otras tareas para saber cuándo tocan.',
  },
  noResults: {
    title: 'Sin resultados',
    message: 'Ninguna nota ni nombre coincide. Prueba con menos palabras u otro tipo de entrada.',
  },
};
