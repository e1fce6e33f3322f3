import type { cleanup as english } from '../en/cleanup';

export const cleanup: typeof english = {
  summary: 'Eliminación de algas, día {{day}}',
  step: {
    test: 'Mide {{names}}',
    dilutedTest: 'Repite con una muestra diluida',
    morningTest: 'Haz el análisis de la mañana',
    replaceWater: 'Renueva el {{percent}} del agua',
    wait: 'Siguiente paso {{time}}',
    holdLevel: 'El cloro está en nivel de choque',
    waitOvernight: 'No añadas nada hasta la mañana',
    finish: 'Ya no quedan algas',
  },
  instruction: {
    preparationTest:
      'El estabilizante fija el nivel de choque, y el pH no se puede medir con el cloro alto. Si el estabilizante pasa de 80, analiza mitad agua de la piscina y mitad del grifo, y duplica el resultado.',
    roundTest:
      'Analiza y repón al menos dos veces al día. Cuanto más a menudo, antes se aclara el agua. Usa un kit FAS-DPD: las tiras y los kits de color pueden marcar cero con el cloro muy alto.',
    dilutedTest:
      'El cloro puede superar la escala de tu kit. Analiza una parte de agua de la piscina con tres de agua destilada y escribe el resultado multiplicado por cuatro.',
    morningTest:
      'Mide el cloro libre y el combinado antes de que dé el sol en el agua y antes de añadir nada.',
    replaceWater:
      'El estabilizante pasa de 100, demasiado para un choque. Apaga la bomba y el calentador, deja el fondo bien cubierto y nunca vacíes con el terreno mojado. Rellena y vuelve a analizar.',
    noDose:
      'No se puede hacer con tus productos o tu agua de llenado actuales. La calculadora indica por qué.',
    waitForRetest:
      'Deja la bomba en marcha mientras se mezcla. Vuelve a analizar antes de añadir más.',
    waitBetweenDoses:
      'Deja la bomba en marcha. El último producto debe mezclarse antes del siguiente: el ácido y el cloro desprenden un gas tóxico si se juntan.',
    holdLevel: 'No hay que añadir nada ahora. Vuelve a analizar en unas horas.',
    waitOvernight:
      'Ha empezado la prueba nocturna. Deja la bomba encendida y apaga cualquier clorador o dosificador. Si aún daba el sol en el agua, vuelve a analizar ya de noche.',
    finish:
      'Deja que el cloro baje a su rango habitual y mide el pH antes de que nadie se bañe. Vuelve a encender el clorador o dosificador.',
  },
  phase: {
    preparation: 'Día {{day}} · Preparación',
    slam: 'Día {{day}} · Sin baño',
    mustard: 'Día {{day}} · Alga mostaza',
  },
  action: {
    test: 'Anotar análisis',
    logReplacement: 'Anotar la renovación',
    skip: {
      ph: 'Omitir el pH',
      cya: 'Omitir el estabilizante',
    },
    finish: 'Terminar',
    leave: 'Listo por ahora',
  },
  nextDose: 'Después: {{name}}',
  doseLogged: 'Anotado: {{name}}, {{amount}}',
  level: {
    title: 'Mantén el cloro en {{fc}}',
    lastTest: 'Marcaba {{fc}} {{time}}',
  },
  tasks: {
    title: 'Cepilla y filtra',
    slam: 'Deja la bomba día y noche, cepilla a diario y limpia el filtro cuando suba la presión.',
    mustard:
      'Cepíllalo todo, también tras los focos. Sumerge utensilios y juguetes una hora y lava los bañadores.',
  },
  condition: {
    title: 'Termina al cumplir las tres',
    clearWater: {
      title: 'El agua está cristalina',
      hint: 'Sin turbidez en la parte honda y sin algas, vivas ni muertas.',
    },
    combinedChlorine: {
      title: 'Cloro combinado de {{limit}} o menos',
      hint: 'Mídelo cuando el agua esté cristalina.',
    },
    overnightLoss: {
      title: 'Pérdida nocturna de {{limit}} o menos',
      hint: 'En nivel de choque, mide el cloro ya de noche y otra vez a primera hora de la mañana. No añadas nada entre medias.',
    },
    passed: 'Superado: {{value}}',
    failed: 'Aún no: {{value}}',
  },
  mustard: {
    question: '¿Era alga mostaza?',
    explanation:
      'El polvo amarillo que se pega a las paredes en sombra necesita un día más con más cloro.',
    start: 'Añadir un día más',
    endsAt: 'El día extra termina {{time}}',
  },
  stop: {
    button: 'Detener la eliminación',
    title: '¿Detener antes de tiempo?',
    message:
      'Las algas que sobreviven suelen volver en pocos días. Tus análisis y dosis quedan en el historial.',
    confirm: 'Detener',
    cancel: 'Continuar',
  },
  ended: 'Eliminación terminada. Vuelven tus objetivos habituales.',
  method: {
    slam: {
      summary:
        'Para agua verde o turbia, o cloro combinado que no baja. Este método (SLAM) lleva de unos días a dos semanas.',
      prepare: {
        title: 'Prepara',
        body: 'Retira los restos; luego mide y ajusta el estabilizante y el pH.',
      },
      treat: {
        title: 'Mantén el cloro alto',
        body: 'Analiza al menos dos veces al día. Limpid te da cada dosis.',
      },
      finish: {
        title: 'Comprueba el resultado',
        body: 'Agua cristalina, poco cloro combinado y casi ninguna pérdida nocturna.',
      },
      note: 'Necesitas bastante cloro líquido y un kit que mida cloro alto (FAS-DPD). Nadie se baña hasta terminar.',
      action: 'Empezar',
    },
    refill: {
      summary:
        'En un spa, cambiar el agua es más rápido y fiable que días de choque, porque la biopelícula se esconde en las tuberías.',
      prepare: {
        title: 'Purga las tuberías',
        body: 'Saca el filtro y enciende los chorros con un limpiador de tuberías, según su etiqueta.',
      },
      treat: {
        title: 'Vacía y frota',
        body: 'Corta antes la corriente. Limpia el casco, la cubierta y el filtro.',
      },
      finish: {
        title: 'Rellena y analiza',
        body: 'Después, el plan equilibra y desinfecta el agua nueva.',
      },
      note: 'Nadie se baña hasta que el agua nueva esté en rango.',
      action: 'Anotar el cambio de agua',
    },
    bromineShock: {
      summary:
        'En una piscina de bromo, el choque se hace con cloro líquido, que se convierte en bromo en el agua. No necesita estabilizante.',
      prepare: {
        title: 'Prepara',
        body: 'Cepilla y ajusta el pH entre 7,2 y 7,5. Espera 30 minutos tras añadir ácido.',
      },
      treat: {
        title: 'Haz el choque al anochecer',
        body: 'Añade la dosis de choque de la etiqueta y filtra toda la noche. Repite cada noche si quedan algas y el bromo no llega a 10\u00a0ppm.',
      },
      finish: {
        title: 'Deja que baje',
        body: 'Nadie se baña hasta que el agua esté cristalina y el bromo vuelva a su rango.',
      },
      note: 'Vierte el cloro en la propia piscina. En el dosificador de bromo puede explotar.',
      action: 'Anotar un choque',
    },
  },
};
