import type { exporting as english } from '../en/exporting';

export const exporting: typeof english = {
  title: 'Exportar',
  scope: 'Qué exportar',
  allPools: 'Todas las piscinas y spas',
  fileTypeLabel: 'Tipo de archivo',
  fileType: {
    csv: {
      title: 'Hoja de cálculo (CSV)',
      description: 'Cada análisis, adición y tarea. Se abre en Excel, Numbers y Sheets.',
    },
    json: {
      title: 'Archivo de Limpid (JSON)',
      description: 'El registro con sus objetivos y productos, para importarlo en otro teléfono.',
    },
  },
  decimalMark: 'Escribir los números como',
  decimalMarkHint: 'Elige como en el equipo que abrirá el archivo.',
  share: 'Compartir archivo',
  preparing: 'Preparando el archivo…',
  result: {
    shared: 'Archivo compartido',
    cancelled: 'Cancelaste el envío, así que el archivo no se envió.',
    unknown: 'Si elegiste una app, ya tiene el archivo. Si no, no se envió nada.',
    unavailable: 'No se puede compartir, así que el archivo no se envió.',
    failed:
      'No se pudo crear el archivo. Comprueba que el teléfono tenga espacio e inténtalo de nuevo.',
  },
  entryType: {
    tests: 'Análisis',
    additions: 'Adición',
    maintenanceEvents: 'Mantenimiento',
  },
  column: {
    date: 'Fecha',
    pool: 'Piscina',
    entryType: 'Tipo',
    chemical: 'Producto',
    strength: 'Concentración (%)',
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
