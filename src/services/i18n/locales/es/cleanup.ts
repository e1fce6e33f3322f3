import type { cleanup as english } from '../en/cleanup';

export const cleanup: typeof english = {
  summary: 'Eliminación de algas, día {{day}}',
  step: {
    test: 'Analiza {{names}}',
    dilutedTest: 'Repite con una muestra diluida',
    morningTest: 'Haz el análisis de la mañana',
    replaceWater: 'Renueva el {{percent}} del agua',
    wait: 'Espera hasta las {{time}}',
    holdLevel: 'El cloro está en nivel de choque',
    waitOvernight: 'No añadas nada hasta la mañana',
    finish: 'Ya no quedan algas',
  },
};
