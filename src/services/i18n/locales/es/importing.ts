import type { importing as english } from '../en/importing';

export const importing: typeof english = {
  title: 'Importar un registro',
  start: {
    title: 'Trae tu historial',
    message:
      'Elige una exportación de PoolMath, una hoja de cálculo guardada como CSV o un archivo de Limpid. Verás cómo se leyó antes de añadir nada.',
  },
  chooseFile: 'Elegir un archivo',
  chooseAnotherFile: 'Elegir otro archivo',
  reading: 'Leyendo el archivo…',
  confirm: 'Importar',
  done: 'Registro importado',
  seeHistory: 'Ver historial',
  undo: 'Deshacer la importación',
  undone: 'Importación deshecha',
  nothingNew: 'Nada nuevo que añadir',
  count: {
    pools_one: '{{number}} piscina nueva',
    pools_other: '{{number}} piscinas nuevas',
    tests_one: '{{number}} análisis',
    tests_other: '{{number}} análisis',
    additions_one: '{{number}} dosis',
    additions_other: '{{number}} dosis',
    maintenanceEvents_one: '{{number}} mantenimiento',
    maintenanceEvents_other: '{{number}} mantenimientos',
  },
  period: 'Del {{start}} al {{end}}',
  duplicates_one: '{{number}} entrada ya está en tu registro y no se añadirá otra vez.',
  duplicates_other: '{{number}} entradas ya están en tu registro y no se añadirán otra vez.',
  showMore: 'Mostrar más (quedan {{number}})',
  refusalTitle: 'No se importó nada',
  refusal: {
    empty: 'Este archivo está vacío. Vuelve a exportarlo o guardarlo.',
    workbook:
      'Esto es un libro de hojas de cálculo o un archivo zip. Ábrelo, guarda la hoja como CSV y elige ese archivo.',
    noHeader:
      'No se encontraron nombres de columna. Elige un CSV con una fila de nombres como Fecha, pH y Cloro libre encima de las lecturas.',
    noRows: 'Este archivo tiene nombres de columna, pero ninguna fila debajo.',
    unreadable:
      'No se pudo leer este archivo. Guárdalo de nuevo como «CSV UTF-8» y elige el archivo nuevo.',
    unknownFormat: 'Este archivo JSON no es de Limpid. Exporta un CSV desde la otra aplicación.',
    newerVersion:
      'Este archivo es de una versión más reciente de Limpid. Actualiza la aplicación e inténtalo de nuevo.',
    damaged: 'Este archivo de Limpid está incompleto o se modificó. Vuelve a exportarlo.',
    tooLarge:
      'Este archivo es demasiado grande. Los límites son {{megabytes}} MB, {{rows}} filas y {{columns}} columnas. Divídelo e importa cada parte.',
    backupLimit:
      'Con este archivo, tu historial sería demasiado grande para una copia de seguridad. Importa un periodo más corto o elimina antes una piscina que ya no necesites.',
    unclosedQuote:
      'La fila {{row}} tiene unas comillas sueltas (") o una celda demasiado larga, y no se pueden leer las filas siguientes. Corrígela y inténtalo de nuevo.',
  },
  question: {
    dateColumn:
      'No se encontró la columna de fechas. ¿Qué columna tiene la fecha de cada análisis?',
    readingColumn:
      'No se reconoció ninguna lectura. ¿Qué columnas tienen el pH, el cloro u otra lectura?',
    dateOrder: 'En {{example}}, ¿va primero el día o el mes?',
    firstYear: 'Las fechas no tienen año. ¿De qué año es {{example}}?',
    unit: '¿«{{column}}» está en {{first}} o en {{second}}? Tiene valores como {{example}}.',
    pools: '¿Adónde van las entradas? Este archivo nombra estas piscinas: {{names}}.',
    poolLimit:
      'Ya tienes cinco piscinas. Añade estas entradas a una de ellas o elimina antes una piscina.',
  },
  dates: {
    order: 'Orden de las fechas',
    firstYear: 'Año de {{example}}',
    orderExample: '{{example}} es de {{month}}',
  },
  dateOrder: {
    mdy: 'Primero el mes',
    dmy: 'Primero el día',
    ymd: 'Primero el año',
  },
  pools: {
    destination: 'Añadir a',
    namedDestination: 'Añadir «{{name}}» a',
    newPool: 'Una piscina nueva',
    leaveOut: 'No importar',
    someLeftOut:
      'Parte de este archivo se queda fuera. Para importarla, elige abajo una piscina o crea antes una (cinco como máximo).',
  },
  columns: {
    title: 'Cómo se leyó cada columna',
    hint: 'Toca una columna para cambiar su significado o su unidad.',
    untitled: 'Columna {{number}}',
    unit: 'Unidad en el archivo',
    role: 'Esta columna contiene',
  },
  role: {
    ignored: 'No se importa',
    month: 'Mes',
    year: 'Año',
    time: 'Hora',
    parameter: 'Nombre de cada lectura',
    value: 'Valor de cada lectura',
    saturationIndex: 'Limpid lo calcula',
  },
  unit: {
    clarkDegree: '°e',
    mmolPerL: 'mmol/L',
    meqPerL: 'meq/L',
    volt: 'V',
    ppmAsCa: 'mg/L Ca',
    ppmAsP: 'mg/L P',
    ppmAsN: 'mg/L N',
  },
  skipped: {
    title: 'Se omitirá ({{number}})',
    row: 'Fila {{number}}',
  },
  skipReason: {
    notANumber: '«{{text}}» no es un número.',
    wrongUnit: '«{{text}}» no está en una unidad de esta lectura.',
    impossible: '{{text}} no es una lectura posible.',
    repeatedParameter:
      '{{text}} está en una segunda columna de esta lectura. Solo se importa la primera.',
    unknownParameter: '{{text}} no corresponde a ninguna lectura que registre Limpid.',
    notYesOrNo: '«{{text}}» no es ni un sí ni un no.',
    incompleteAddition:
      'Esta dosis necesita un producto, su ID de Limpid, una riqueza, una cantidad y una unidad.',
    incompleteMaintenance:
      'A «{{text}}» le falta su ID de Limpid, o su porcentaje de agua no está entre 0 y 100.',
    missingDate: 'Esta fila no tiene fecha.',
    missingMonth:
      'No está claro a qué mes pertenece el día {{text}}. Escribe un mes y su año, como «junio 2026», en una fila aparte encima de estos días.',
    unreadableDate: '«{{text}}» no es una fecha, así que se omite la fila.',
    futureDate: '{{text}} es una fecha futura, así que se omite la fila.',
    unreadableTime: '«{{text}}» no es una hora, así que la fila se anota a mediodía.',
    noteOnly: 'Una nota sin lecturas: «{{text}}»',
    noteTooLong: 'La nota es demasiado larga, así que se omite su final.',
    extraCells: 'Esta fila tiene más celdas que columnas. Quizá una coma decimal partió un número.',
    otherTable:
      'Esta fila está en una segunda tabla con otras columnas. Guarda esa tabla en su propio archivo.',
  },
};
