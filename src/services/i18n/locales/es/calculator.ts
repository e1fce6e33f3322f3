import type { calculator as english } from '../en/calculator';

export const calculator: typeof english = {
  title: 'Calculadora',
  modeLabel: 'Tipo de cálculo',
  mode: {
    dose: 'Dosis',
    whatIf: 'Simular',
    indices: 'LSI y CSI',
  },
  chooseAdjustment: '¿Qué quieres cambiar?',
  changeAdjustment: '{{label}}, cambiar de cálculo',
  direction: {
    up: 'Subir',
    down: 'Bajar',
  },
  now: 'Ahora',
  target: 'Objetivo',
  chlorineLevels: 'Nivel de cloro',
  level: {
    maintenance: 'Mantenimiento',
    ideal: 'Ideal',
    slam: 'Choque',
    mustard: 'Mostaza',
  },
  source: {
    tested: 'Medido {{age}}',
    expected: 'Previsto, sin medir',
    untested: 'Sin medir',
    typed: 'Escrito, sin guardar',
  },
  water: 'El agua',
  restOfWater: 'El resto del agua',
  beforeAndAfter: 'Antes y después',
  assumed: 'Valores supuestos, sin medir: {{list}}.',
  assumption: '{{name}} en {{value}}',
  indexMeaning:
    'Con un índice bajo el agua ataca el hormigón y las juntas, y con uno alto deja cal. El CSI cuenta también la sal y los boratos.',
  firstPart: 'Primera de unas {{partCount}} tandas, {{whole}} en total.',
  split: {
    cap: 'El total es demasiado para una sola vez. Calcula cada tanda con un análisis nuevo.',
    ph: 'Más de golpe llevaría el pH más allá de {{limit}}. Calcula cada tanda con un análisis nuevo.',
    partialDose:
      'Pasarse es difícil de corregir, así que añade el resto solo si un nuevo análisis lo pide.',
  },
  thenAerate:
    'Después airea, con las boquillas hacia arriba o los chorros en marcha, hasta que el pH vuelva a rondar {{ph}}. El ácido baja la alcalinidad y el aire solo recupera el pH. Puede llevar días.',
  thenAcid: '{{wait}} después, devuelve el pH a {{ph}}',
  logAcid:
    'Anota también el ácido, para que no se proponga otra vez. Mientras el pH esté alto, es el siguiente paso de tu plan.',
  acidInAll: 'Cerca de {{amount}} entre todas las tandas.',
  retest: 'Vuelve a analizar al cabo de {{retest}}.',
  waitAndRetest:
    'Vuelve a analizar al cabo de {{retest}}. Antes de bañarte, espera al menos {{wait}} y comprueba que el desinfectante y el pH estén en rango.',
  alreadyTreated: 'Ya tratado',
  mixing: {
    title: 'Añádelo {{time}} o más tarde',
    message: 'Aún se está mezclando: {{name}}. Juntos pueden enturbiar el agua o reaccionar.',
    toxicMessage: 'Aún se está mezclando: {{name}}. Juntos liberan un gas tóxico.',
  },
  caution: {
    staleReading: 'Esta lectura es antigua. Vuelve a analizar antes de añadir nada.',
    inconclusiveReading:
      'El valor real queda fuera de la escala del kit, así que la dosis podría ser excesiva. Vuelve a medir antes con un kit de escala más amplia.',
    offScaleReading:
      'La lectura estaba al límite de la escala, así que quizá no baste. Vuelve a analizar después.',
    waitForSun:
      'Prueba antes con el sol. Deja de dosificar y quita la cubierta: bajará solo en unos días.',
    waitForDecay: 'Prueba antes a esperar. Deja de dosificar y abre la cubierta: bajará solo.',
    cleanupRunning: 'Hay una eliminación de algas en curso, y necesita el cloro alto.',
    replaceWaterBeforeShock: 'Con tanto estabilizante, renueva parte del agua antes de un choque.',
  },
  noDose: {
    awaitingRetest: 'Analiza antes de añadir más',
    invalidInput: 'Revisa los valores',
    missingTarget: 'Escribe un objetivo',
    missingReading: 'Escribe una lectura',
    atTarget: 'Nada que añadir',
    pastTarget: 'Nada que añadir',
    invalidPhTest: 'Esta lectura de pH no es fiable',
    noProduct: 'Ningún producto para esto',
    unsuitableForSpa: 'No apto para un spa',
    unconfirmedLabelRate: 'Mira antes tu envase',
    unreachable: 'Fuera de alcance',
    fillWaterTooHigh: 'Fuera de alcance',
    blockedByPh: 'Corrige antes el pH',
  },
  reason: {
    invalidInput: 'Corrige el campo marcado.',
    missingTarget: 'La cantidad aparece mientras escribes.',
    missingReading: 'Para calcularlo hay que medir {{name}}.',
    atTarget: 'El agua ya está en el objetivo.',
    pastTarget: {
      up: 'El valor ya supera el objetivo.',
      down: 'El valor ya está por debajo del objetivo.',
    },
    invalidPhTest:
      'Con {{name}} por encima de {{limit}}, el pH se lee demasiado alto. Deja que baje y vuelve a medir ambos.',
    noProduct:
      'Todos los productos que sirven están ocultos. Vuelve a mostrar uno en Más, Productos.',
    unsuitableForSpa: 'Demasiado ácido para un spa.',
    unconfirmedLabelRate: 'Los antifosfatos varían mucho, así que la dosis sale de tu etiqueta.',
    unreachable:
      'Este producto no puede llevar el agua a ese objetivo. Prueba uno más cercano u otro producto.',
    fillWaterTooHigh:
      'Con el agua de llenado a {{value}}, renovarla no permite bajar tanto. Elige un objetivo más alto.',
    blockedByPh: {
      up: 'Este producto dejaría el pH por debajo de {{limit}}.',
      down: 'Este producto dejaría el pH por encima de {{limit}}.',
    },
  },
  confirmRate: 'Confirmar la dosis de la etiqueta',
  replacement: {
    label: {
      pool: 'Vacía esta cantidad y rellena',
      spa: 'Vacía y rellena el spa',
    },
    spaShare: 'Bastaría con renovar el {{total}}, pero en un spa es mejor cambiar toda el agua.',
    rounds:
      'Hazlo {{roundCount}} veces, mezclando y analizando entre una y otra. Equivale al {{total}} de una vez, lo que podría dañar la piscina.',
    safety: {
      pool: 'Apaga la bomba y el calentador. Nunca vacíes con el terreno mojado.',
      spa: 'Corta la corriente hasta que el spa vuelva a estar lleno.',
    },
    fillValue: 'Calculado para un agua de llenado a {{value}}.',
  },
  whatIf: {
    prompt: 'Escribe una cantidad para ver su efecto en el agua.',
    overCap: 'Es demasiado para añadirlo de una vez.',
    phUnsafe: 'Esa cantidad movería demasiado el pH. Añade menos y vuelve a analizar.',
  },
  remember: 'Usar siempre este',
  remembered: 'Guardado en Productos',
  fillWater: 'Tu agua de llenado',
  guide: 'Más sobre {{name}}',
  safetyGuide: 'Manejar los productos con seguridad',
  logAddition: 'Anotar esta dosis',
  logReplacement: 'Anotar esta renovación',
};
