import type { plan as english } from '../en/plan';

export const plan: typeof english = {
  title: 'Plan de tratamiento',
  stepTitle: 'Paso {{stepNumber}} · {{purpose}}',
  purpose: {
    replacement: 'Renovar agua',
    aeration: 'Airear',
    decay: 'Dejar bajar {{name}}',
  },
  log: {
    dose: 'Ya lo añadí',
    replacement: 'Ya renové el agua',
    aeration: 'Ya estoy aireando',
  },
  loggedToast: 'Anotado: {{name}}',
  skip: 'Omitir',
  skippedToast: 'Omitido: {{name}}',
  skipped: 'Omitido',
  restore: 'Recuperar',
  changeAmount: 'Cambiar cantidad',
  amount: {
    apply: 'Usar esta cantidad',
    reset: 'Usar la cantidad calculada',
    limit: 'Como máximo {{amount}} de una vez.',
  },
  amountSource: {
    cap: 'Es lo máximo que se puede añadir de una vez.',
    ph: 'Una dosis mayor movería demasiado el pH.',
    partialDose: 'Un exceso es difícil de corregir, así que no llega hasta el objetivo.',
    user: 'Es la cantidad que has elegido.',
  },
  productReason: {
    preferred: 'Tu producto preferido.',
    addsStabilizer: 'Dicloro, porque también aporta el estabilizante que le falta al spa.',
  },
  sideEffect: {
    cya: 'En lugar de «{{product}}», que dejaría demasiado estabilizante.',
    ch: 'En lugar de «{{product}}», que dejaría demasiado calcio.',
    borate: 'En lugar de «{{product}}», que dejaría demasiados boratos.',
    ph: 'En lugar de «{{product}}», que dejaría el pH demasiado bajo.',
  },
  motive: {
    csi: 'Esta lectura está en rango. El paso corrige el índice de calcita, para evitar cal o corrosión.',
    cya: 'El estabilizante es ácido, así que antes hay que subir el pH.',
    minerals:
      'El calcio, la sal y el ácido bórico bajan un poco el pH, así que antes hay que subirlo.',
  },
  precedesDrain: 'Protege el agua hasta que la vacíes. Omítelo si vas a vaciar ahora mismo.',
  wait: {
    planned: 'Espera {{duration}}',
    pump: 'Deja la bomba en marcha',
    timeLeft: 'Espera antes del siguiente paso',
    reason: 'Deja la bomba en marcha para que se mezcle lo que has añadido.',
  },
  aeration: {
    goal: 'Hasta un pH de {{ph}}',
    method: {
      pool: 'Orienta las boquillas hacia arriba, o enciende una fuente o cascada. Puede tardar un día o más.',
      spa: 'Enciende los chorros con aire y deja la cubierta abierta. Puede tardar una hora o más.',
    },
    reason: 'El aire solo sube el pH. El carbonato dejaría la alcalinidad demasiado alta.',
  },
  decay: {
    sun: 'Deja actuar al sol',
    noSun: 'Espera a que baje',
    method:
      'No añadas más, apaga el dosificador o el clorador salino y quita la cubierta. Vuelve a analizar mañana.',
    skip: 'Usar neutralizador',
  },
  tasks: 'Anotar tareas',
  testNow: 'Medir ahora',
  testAlkalinity: 'Medir la alcalinidad',
  noSteps: {
    title: {
      inRange: 'Nada que añadir',
      done: 'Es todo por ahora',
      testDue: 'Toca analizar',
      blocked: 'Nada que añadir por ahora',
    },
    message: {
      inRange: 'El agua está en rango.',
      done: 'Deja la bomba en marcha y vuelve a analizar antes de añadir más.',
      testDue: 'Los siguientes pasos salen de un análisis nuevo.',
      blocked: 'Algunas lecturas siguen fuera de rango. Abajo verás por qué.',
    },
  },
  done: {
    title: 'Hecho',
    retestLater: '{{doneAt}}\nVuelve a analizar {{retestAt}} o después.',
    retestNow: '{{doneAt}}\nYa puedes volver a analizar.',
    pending: 'No se añade nada más para {{names}} hasta que vuelvas a analizar.',
  },
  later: {
    title: 'Tras volver a analizar',
    rounds_one: '{{purpose}}',
    rounds_other: '{{purpose}}, en unas {{count}} tandas',
    ifStillHigh: '{{purpose}}, solo si el análisis da un valor alto',
    footnote:
      'Totales estimados: no los añadas ahora. Cada análisis da la siguiente cantidad exacta.',
  },
  finalWater: {
    title: 'El agua al terminar',
    change: 'de {{before}} a cerca de {{after}}',
  },
  note: {
    cleanup:
      'Hay una eliminación de algas en curso. Te guía en cada tanda, y el resto del ajuste espera a que termine.',
    missingAlkalinity:
      'El pH no se corrige, porque su dosis depende de la alcalinidad, que nunca se ha medido.',
    separateDays:
      'El calcio se añade con un día de diferencia respecto a cualquier incrementador de pH o alcalinidad, porque juntos enturbian el agua.',
    stale:
      'Lecturas demasiado antiguas para dosificar: {{names}}. Vuelve a analizar para completar el plan.',
    fillWaterTooHigh:
      'Este plan no puede corregir {{name}}: tu agua de llenado también supera el objetivo.',
    noProduct:
      'Este plan no puede corregir {{name}}: todos los productos que sirven están ocultos.',
    unresolved:
      'Este plan aún no puede dejar {{name}} en rango. Vuelve a analizar para ver los siguientes pasos.',
    saturation: {
      low: 'El agua seguirá tendiendo a atacar el hormigón y las juntas. A esta temperatura, tus rangos dejan poco margen.',
      high: 'El agua seguirá tendiendo a formar cal. Mantén el pH en la parte baja de su rango.',
    },
  },
};
