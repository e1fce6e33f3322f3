import type { report as english } from '../en/report';

export const report: typeof english = {
  title: 'Informe de servicio',
  fileName: 'Informe',
  kind: { visit: 'Una visita', period: 'Un periodo' },
  visitDay: 'Día de la visita',
  output: { pdf: 'PDF', text: 'Texto simple' },
  paperSize: { letter: 'Carta', a4: 'A4' },
  options: {
    title: 'Opciones del informe',
    businessName: 'Nombre de la empresa (opcional)',
    output: 'Enviar como',
    paperSize: 'Tamaño del papel',
    reset: 'Usar mi idioma y mis unidades',
  },
  send: { pdf: 'Enviar PDF', text: 'Enviar texto' },
  preparing: 'Preparando el informe…',
  privacy: 'Tus costes y las notas de «Datos y notas» nunca aparecen en un informe.',
  empty: {
    title: 'Nada que informar',
    log: 'Anota un análisis, una dosis o un mantenimiento y aparecerá aquí.',
    period: 'No hay nada anotado en este periodo. Elige uno más largo.',
  },
  result: {
    shared: 'Informe compartido',
    cancelled: 'Has cancelado, así que el informe no se envió.',
    unknown: 'Si elegiste una aplicación, ya tiene el informe. Si no, no se envió nada.',
    unavailable: 'No se puede compartir, así que el informe no se envió.',
    failed:
      'No se pudo crear el informe. Comprueba que el teléfono tenga espacio libre e inténtalo de nuevo.',
  },
  dateRange: 'Del {{start}} al {{end}}',
  labelSeparator: ': ',
  readings: {
    title: 'Análisis del agua',
    latestTitle: 'Último análisis del agua',
    expectedLabel: 'Previsto tras el tratamiento',
    result: 'Resultado',
    measuredOn: 'Lectura del {{date}}.',
    earlier: 'Antes: {{value}} ({{time}}).',
    expected: 'Previsto tras el tratamiento: aprox. {{value}}.',
  },
  additions: 'Productos añadidos',
  maintenance: 'Trabajos realizados',
  repeated: '{{times}} veces',
  repeatedUntil: '{{times}} veces, la última el {{date}}',
  trends: {
    title: 'Evolución',
    inRange: '{{inRange}} en rango',
    statistics: '{{testCount}} análisis, de {{lowest}} a {{highest}}, media {{mean}}',
  },
  notes: { title: 'Notas', latest: 'Las últimas {{shown}} de {{total}}' },
  footer:
    'Las lecturas describen el agua en el momento del análisis. Elaborado el {{date}} con Limpid.',
};
