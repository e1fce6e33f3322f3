import type { saltCell as english } from '../en/saltCell';

export const saltCell: typeof english = {
  model: 'Modelo',
  chooseModel: 'Elige tu célula',
  otherModel: 'Otro: escribe su producción',
  ratedOutput: 'Producción',
  unitLabel: 'Unidad',
  unit: {
    gramsPerHour: 'g/h',
    poundsPerDay: 'lb/día',
    hoursPerDay: 'h/día',
  },
  pumpHours: 'Filtración',
  outputPct: 'Ajuste actual',
  dailyLoss: 'Cloro gastado al día',
  typicalLoss:
    'Suele ser de 2 a 4 en verano y menos de 1 en invierno. Limpid aprende el tuyo tras unos análisis.',
  learnedLoss: 'Según tus análisis, mantener el objetivo requiere {{loss}} al día.',
  incomplete: 'Rellena todos los campos para ver cómo ajustar el clorador.',
  advice: {
    title: 'Ajusta el clorador al',
    pumpHours: 'con {{hours}} h de filtración al día',
    runLonger: 'El clorador no da abasto con tus horas de filtración. Alárgalas.',
    undersized:
      'Aun así no basta: añade {{fc}} de cloro líquido al día. Comprueba si hay algas, poco estabilizante, poca sal o cal en la célula.',
    note: 'Vuelve a analizar en dos o tres días. El clorador mantiene el nivel: si falta cloro, súbelo antes con cloro líquido.',
  },
  keep: 'Guardar así',
  apply: 'Ajustado al {{percent}}',
};
