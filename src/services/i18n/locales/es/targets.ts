import type { targets as english } from '../en/targets';

export const targets: typeof english = {
  tracked: 'En seguimiento',
  untracked: 'Sin seguimiento',
  idealValue: 'Ideal: {{value}}',
  source: {
    cya: 'Según el estabilizante, {{cya}}',
    user: 'Tu propio rango',
    cleanup: 'Mientras eliminas las algas',
  },
  resetAll: 'Restablecer todos',
  resetAllDone: 'Objetivos restablecidos',
  reset: 'Restablecer',
  resetDone: 'Objetivo restablecido',
  enabled: 'Hacer seguimiento',
  enabledHint: 'Aparece en los análisis, la pestaña Agua y los consejos',
  bound: {
    min: 'Mínimo',
    ideal: 'Ideal',
    max: 'Máximo',
  },
  recommended: 'Recomendado: {{value}}',
  maxBelowMin: 'No puede ser menor que el mínimo.',
  idealOutsideRange: 'Debe estar entre el mínimo y el máximo.',
  notice: {
    followsCya:
      'Este rango sigue a tu estabilizante, ahora en {{cya}}. Si escribes el tuyo, dejará de seguirlo.',
    awaitsCya: 'Este rango seguirá a tu estabilizante cuando lo midas, salvo que escribas el tuyo.',
    ignoresCya: 'Tu rango no sigue al estabilizante. Restablécelo para que vuelva a seguirlo.',
    cleanup:
      'La eliminación de algas usa su propio rango. Este volverá a aplicarse cuando termine.',
  },
  unlikely: {
    title: 'Revisa este objetivo',
    message: '{{value}} es muy poco habitual para {{name}}, y las dosis buscarán ese valor.',
    change: 'Corregir',
  },
  fillWater: {
    title: 'Agua de llenado',
    hint: 'La que sale de tu grifo o pozo',
    introduction:
      'Analiza el agua con la que rellenas para que Limpid sepa cuánta renovar. Deja en blanco lo que no sepas.',
    assumed: 'En blanco: {{value}}',
    estimated: 'En blanco: se estima',
  },
};
