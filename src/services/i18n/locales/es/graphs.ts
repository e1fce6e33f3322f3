import type { graphs as english } from '../en/graphs';

export const graphs: typeof english = {
  chooseParameter: 'Elige un parámetro',
  periodLabel: 'Periodo',
  period: {
    week: '7\u00a0d',
    month: '30\u00a0d',
    quarter: '90\u00a0d',
    year: '1\u00a0año',
    all: 'Todo',
  },
  statistic: { lowest: 'Mínimo', mean: 'Media', highest: 'Máximo', inRange: 'En rango' },
  summary:
    'Gráfica: {{name}}, {{testCount}} análisis. Mínimo {{lowest}}, media {{mean}}, máximo {{highest}}, {{inRange}} en rango.',
  legend: { target: 'Objetivo', related: 'Dosis ({{name}})', other: 'Otro producto' },
  target: 'Objetivo de {{range}}',
  previousTest: 'Análisis anterior',
  nextTest: 'Análisis siguiente',
  editTest: 'Editar este análisis',
  empty: {
    noReadings: 'Sin lecturas en este periodo',
    oneReading: 'Una sola lectura en este periodo',
    message: 'Una gráfica necesita dos lecturas. Analiza el agua para ver la tendencia.',
    indexMessage:
      'Una gráfica necesita dos valores. Mide el pH, la alcalinidad, la dureza cálcica y la temperatura para obtener este índice.',
    testNow: 'Medir ahora',
    showAll: 'Ver todo el historial',
  },
  gauge: {
    zone: { low: 'Corrosiva', ok: 'Equilibrada', high: 'Incrustante' },
    noValue: 'Sin valor',
  },
  curve: {
    summary: 'Gráfica: cuanto más estabilizante tiene el agua, más cloro libre necesita.',
    fcAxis: 'Cloro libre, ppm',
    cyaAxis: 'Estabilizante, ppm',
    line: { minimum: 'Mínimo', target: 'Objetivo', slam: 'Choque', mustard: 'Mostaza' },
    you: 'Tú',
    levels: {
      withShock:
        'Tienes {{fc}} de cloro. Recomendado con {{cya}} de estabilizante: mínimo {{minimum}}, ideal {{ideal}}, choque {{slam}}, alga mostaza {{mustard}}.',
      withoutShock:
        'Tienes {{fc}} de cloro. Recomendado con {{cya}} de estabilizante: mínimo {{minimum}}, ideal {{ideal}}. Renueva parte del agua antes de cualquier choque.',
    },
    noReading: 'Mide el cloro libre y el estabilizante para ver dónde está tu agua.',
  },
};
