import type { graphs as english } from '../en/graphs';

export const graphs: typeof english = {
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
    levels:
      'Tienes {{fc}} de cloro. Recomendado con {{cya}} de estabilizante: mínimo {{minimum}}, ideal {{ideal}}, choque {{slam}}, algas mostaza {{mustard}}.',
    noReading: 'Mide el cloro libre y el estabilizante para ver dónde está tu agua.',
  },
};
