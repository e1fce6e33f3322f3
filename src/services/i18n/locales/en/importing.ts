export const importing = {
  title: 'Import a log',
  start: {
    title: 'Bring your history along',
    message:
      'Choose a PoolMath export, a spreadsheet saved as CSV, or a Limpid file. You will see how it was read before anything is added.',
  },
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  reading: 'Reading the file…',
  confirm: 'Import',
  done: 'Log imported',
  seeHistory: 'See history',
  undo: 'Undo this import',
  undone: 'Import undone',
  nothingNew: 'Nothing new to add',
  count: {
    pools_one: '{{number}} new pool',
    pools_other: '{{number}} new pools',
    tests_one: '{{number}} test',
    tests_other: '{{number}} tests',
    additions_one: '{{number}} addition',
    additions_other: '{{number}} additions',
    maintenanceEvents_one: '{{number}} maintenance record',
    maintenanceEvents_other: '{{number}} maintenance records',
  },
  period: 'From {{start}} to {{end}}',
  duplicates_one: '{{number}} record is already in your log, and will not be added again.',
  duplicates_other: '{{number}} records are already in your log, and will not be added again.',
  showMore: 'Show more ({{number}} left)',
  refusalTitle: 'Nothing was imported',
  refusal: {
    empty: 'This file is empty. Export or save it again.',
    workbook:
      'This is a workbook or a zip archive. Open it, save the sheet as CSV, and choose that file.',
    noHeader:
      'No column names were found. Choose a CSV file with a row of names such as Date, pH and Free chlorine above the readings.',
    noRows: 'This file has column names, but no rows under them.',
    unreadable:
      'This file could not be read. Save it again as “CSV UTF-8” and choose the new file.',
    unknownFormat:
      'This JSON file was not made by Limpid. Export a CSV from the other app instead.',
    newerVersion: 'This file comes from a newer version of Limpid. Update the app and try again.',
    damaged: 'This Limpid file is incomplete or was edited. Export it again.',
    tooLarge:
      'This file is too large. The limits are {{megabytes}} MB, {{rows}} rows and {{columns}} columns. Split it and import each part.',
    backupLimit:
      'With this file, your log would be too large to back up. Import a shorter period, or first delete a pool that you no longer need.',
    unclosedQuote:
      'Row {{row}} has a stray quotation mark (") or a cell that is far too long, so the rows after it cannot be read. Correct it and try again.',
  },
  question: {
    dateColumn: 'No date column was found. Which column holds the date of each test?',
    readingColumn:
      'No readings were recognized. Which columns hold pH, chlorine or another reading?',
    dateOrder: 'In {{example}}, does the day or the month come first?',
    firstYear: 'The dates have no year. In which year is {{example}}?',
    unit: 'Is “{{column}}” in {{first}} or {{second}}? It has values such as {{example}}.',
    pools: 'Where should the records go? This file names these pools: {{names}}.',
    poolLimit:
      'You already have five pools. Add these records to one of them, or delete a pool first.',
  },
  dates: {
    order: 'Order of dates',
    firstYear: 'Year of {{example}}',
    orderExample: '{{example}} is in {{month}}',
  },
  dateOrder: {
    mdy: 'Month first',
    dmy: 'Day first',
    ymd: 'Year first',
  },
  pools: {
    destination: 'Add to',
    namedDestination: 'Add “{{name}}” to',
    newPool: 'A new pool',
    leaveOut: 'Leave out',
    someLeftOut:
      'Part of this file is left out. To bring it in, choose a pool for it below, or create one first (five at most).',
  },
  columns: {
    title: 'How each column was read',
    hint: 'Tap a column to change its meaning or its unit.',
    untitled: 'Column {{number}}',
    unit: 'Unit in the file',
    role: 'This column holds',
  },
  role: {
    ignored: 'Not imported',
    month: 'Month',
    year: 'Year',
    time: 'Time',
    parameter: 'Name of each reading',
    value: 'Value of each reading',
    saturationIndex: 'Limpid works it out',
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
    title: 'Will be skipped ({{number}})',
    row: 'Row {{number}}',
  },
  skipReason: {
    notANumber: '“{{text}}” is not a number.',
    wrongUnit: '“{{text}}” is not in a unit of this reading.',
    impossible: '{{text}} is not a possible reading.',
    repeatedParameter: '{{text}} is in a second column for this reading. Only the first comes in.',
    unknownParameter: '{{text}} is not matched to a reading that Limpid tracks.',
    notYesOrNo: '“{{text}}” is neither a yes nor a no.',
    incompleteAddition:
      'This addition needs a chemical, its Limpid ID, a strength, an amount and a unit.',
    incompleteMaintenance:
      '“{{text}}” lacks its Limpid ID, or its share of water is not between 0 and 100.',
    missingDate: 'This row has no date.',
    missingMonth:
      'The month of day {{text}} is not clear. Write one month and its year, such as “June 2026”, in a row of its own above these days.',
    unreadableDate: '“{{text}}” is not a date, so the row is left out.',
    futureDate: '{{text}} is in the future, so the row is left out.',
    unreadableTime: '“{{text}}” is not a time, so the row comes in at noon.',
    noteOnly: 'A note with no reading: “{{text}}”',
    noteTooLong: 'The note is too long, so its end is left out.',
    extraCells:
      'This row has more cells than there are columns. A decimal comma may have split a number.',
    otherTable:
      'This row is in a second table with other columns. Save that table as its own file.',
  },
};
