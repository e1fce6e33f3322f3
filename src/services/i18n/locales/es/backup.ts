import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Copia de seguridad',
  last: 'Última copia de seguridad',
  none: {
    title: 'Aún no hay copia',
    message:
      'Tu registro solo está en este teléfono. Una copia en tu propia nube lo conserva si pierdes el teléfono.',
  },
  savedTo: {
    iCloud: 'Guardada. iCloud la sube en segundo plano, si tiene espacio.',
    googleDrive: 'Guardada en tu carpeta de Google Drive. Drive la sube en segundo plano.',
    phoneDirectory:
      'Guardada solo en este teléfono. Elige una carpeta de Google Drive para conservarla si lo pierdes.',
    otherDirectory:
      'Guardada en la carpeta que elegiste. Limpid no puede saber si esa carpeta está en la nube.',
  },
  location: {
    iCloud: 'iCloud',
    googleDrive: 'Google Drive',
    phoneDirectory: 'Solo en este teléfono',
    otherDirectory: 'Una carpeta de otra aplicación',
  },
  backUpNow: 'Hacer una copia ahora',
  chooseDirectory: 'Elegir carpeta y hacer la copia',
  changeDirectory: 'Cambiar de carpeta',
  saved: 'Copia guardada',
  failed: 'No se hizo la copia',
  localCopies:
    'Limpid también guarda copias automáticas en este teléfono. Se borran con la aplicación, así que no sustituyen a una copia de seguridad.',
  automatic: {
    title: 'Copia de seguridad automática',
    description: 'Como mucho una vez al día, tras un cambio',
    failed:
      'No se hizo la copia de seguridad automática. Mira el motivo en Más, Copia de seguridad.',
  },
  share: {
    title: 'Enviar un archivo de copia',
    description: 'Para guardarlo en otro sitio o pasar entre iPhone y Android',
  },
  fewerEntries: {
    title: '¿Copiar un registro mucho más corto?',
    message:
      'Este teléfono tiene menos de la mitad de las entradas de tu última copia. Si no lo esperabas, restaura una copia.',
    confirm: 'Hacer la copia igualmente',
  },
  unavailable: {
    noAccount: 'Inicia sesión en iCloud y activa iCloud Drive en los Ajustes del teléfono.',
    noContainer:
      'iCloud no está disponible para Limpid. Permítelo en iCloud Drive, en los Ajustes del teléfono.',
    offline: 'El teléfono no tiene conexión. Conéctate a internet para acceder a tus copias.',
  },
  failure: {
    noAccount: 'El teléfono no tenía sesión iniciada en iCloud. Inténtalo de nuevo.',
    noContainer: 'iCloud no estaba disponible para Limpid. Inténtalo de nuevo.',
    offline: 'El teléfono no tenía conexión. Inténtalo de nuevo.',
    directoryLost: 'Limpid no puede abrir la carpeta de las copias. Elígela de nuevo.',
    notDownloaded:
      'iCloud aún no ha descargado esta copia. Comprueba la conexión e inténtalo de nuevo.',
    timeout: 'La nube tardó demasiado en responder. Inténtalo de nuevo.',
    unknownFormat: 'Este archivo no es una copia de Limpid.',
    newerVersion:
      'Este archivo es de una versión más reciente de Limpid. Actualiza la aplicación e inténtalo de nuevo.',
    damaged: 'Este archivo está dañado o incompleto, o se modificó. Prueba con otro.',
    tooLarge: 'Supera el límite de 100 MB o 400\u00a0000 entradas.',
    fewerEntries:
      'Este teléfono tiene muchas menos entradas que tu última copia. Si es lo esperado, haz una copia ahora; si no, restaura una.',
    writeFailed:
      'No se pudo guardar el archivo. Comprueba que haya espacio libre e inténtalo de nuevo.',
    readFailed:
      'No se pudo leer el archivo. Comprueba que es una copia de Limpid y que terminó de descargarse.',
    restoreFailed:
      'No se pudo guardar el registro restaurado. Comprueba que el teléfono tenga espacio libre e inténtalo de nuevo.',
  },
  recordNoun: {
    tests_one: 'análisis',
    tests_other: 'análisis',
    additions_one: 'dosis',
    additions_other: 'dosis',
    maintenanceEvents_one: 'mantenimiento',
    maintenanceEvents_other: 'mantenimientos',
  },
  restore: {
    title: 'Restaurar',
    link: 'Restaurar una copia',
    linkDescription: 'Desde la nube, un archivo o una copia automática de este teléfono',
    fromICloud: 'Restaurar desde iCloud',
    searching: 'Buscando copias…',
    searchAgain: 'Buscar de nuevo',
    noneYet: 'Aún no aparece ninguna. Puede que iCloud siga sincronizando.',
    stillSyncing: '¿Falta alguna? Puede que iCloud siga sincronizando.',
    showAll: 'Ver todas las copias',
    entries_one: '{{number}} entrada',
    entries_other: '{{number}} entradas',
    chooseFile: 'Elegir un archivo de copia',
    findFile: {
      title: 'Busca tu copia',
      message:
        'Mira en Google Drive o donde la guardaste. Su nombre empieza por «limpid» y su fecha, y termina con su número de entradas.',
    },
    localCopies: 'Copias automáticas en este teléfono',
    beforeRestore: 'Hecha antes de una restauración',
    undo: 'Deshacer la última restauración',
    undoDescription: 'Vuelve a lo que tenía este teléfono {{time}}',
    reading: {
      title: 'Abriendo la copia',
      message: 'Nada cambia hasta que confirmes.',
    },
    date: 'Fecha de la copia',
    inBackup: 'En la copia',
    onPhone: 'En este teléfono',
    removedEntries_one: '{{number}} entrada de este teléfono no está en la copia y se eliminará.',
    removedEntries_other:
      '{{number}} entradas de este teléfono no están en la copia y se eliminarán.',
    consequence:
      'La copia sustituye todas las piscinas, el historial y los ajustes de este teléfono. Después podrás deshacerlo.',
    confirm: 'Restaurar esta copia',
    replace: 'Sustituir por esta copia',
    done: 'Copia restaurada',
    undone: 'Restauración deshecha',
    failed: 'No se cambió nada',
  },
  startup: {
    title: 'Tu registro no se abrió',
    cause: {
      newerVersion:
        'Lo guardó una versión más reciente de Limpid y sigue intacto. Actualiza la aplicación para recuperarlo entero.',
      unreadable:
        'Limpid no pudo leerlo y lo ha dejado como estaba. Puede estar dañado, o puede faltar espacio en el teléfono.',
      emptied:
        'Este teléfono tenía un registro, pero ahora está vacío. Puede que el sistema haya eliminado un archivo dañado.',
    },
    latestCopy: 'Última copia automática en este teléfono',
    inCopy: 'En la copia',
    noCopy: 'No hay ninguna copia automática utilizable en este teléfono.',
    restoreCopy: 'Restaurar esta copia',
    retry: 'Reintentar',
    detail: 'Detalle técnico: {{detail}}',
    startOver: {
      button: 'Usar otra copia o empezar de cero',
      title: '¿Empezar con un registro vacío?',
      message:
        'En la siguiente pantalla podrás restaurar una copia o crear una piscina. Limpid dejará de usar el registro que no se abrió.',
      confirm: 'Empezar con un registro vacío',
    },
  },
};
