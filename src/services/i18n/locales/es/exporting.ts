import type { exporting as english } from '../en/exporting';

export const exporting: typeof english = {
  scope: 'Qué exportar',
  allPools: 'Todas las piscinas y spas',
  fileTypeLabel: 'Tipo de archivo',
  fileType: {
    csv: {
      title: 'Hoja de cálculo (CSV)',
      description: 'Cada análisis, dosis y tarea. Se abre en Excel, Numbers y Sheets.',
    },
    json: {
      title: 'Archivo de Limpid (JSON)',
      description: 'El registro con sus objetivos y productos, para importarlo en otro teléfono.',
    },
  },
  decimalMark: 'Escribir los números como',
  decimalMarkHint: 'Elige el formato del equipo que abrirá el archivo.',
  share: 'Compartir archivo',
  preparing: 'Preparando el archivo…',
  result: {
    shared: 'Archivo compartido',
    cancelled: 'Has cancelado, así que el archivo no se envió.',
    unknown: 'Si elegiste una aplicación, ya tiene el archivo. Si no, no se envió nada.',
    unavailable: 'No se puede compartir, así que el archivo no se envió.',
    failed:
      'No se pudo crear el archivo. Comprueba que el teléfono tenga espacio libre e inténtalo de nuevo.',
  },
  entryType: {
    tests: 'Análisis',
    additions: 'Dosis',
    maintenanceEvents: 'Mantenimiento',
  },
  column: {
    date: 'Fecha',
    pool: 'Piscina',
    entryType: 'Tipo',
    chemical: 'Producto',
    strength: 'Riqueza (%)',
    amount: 'Cantidad',
    unit: 'Unidad',
    cost: 'Coste',
    maintenance: 'Mantenimiento',
    replacedPct: 'Agua renovada (%)',
    note: 'Nota',
    utcOffset: 'Desfase UTC (h)',
    itemId: 'ID de Limpid',
  },
};
