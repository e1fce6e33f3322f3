export const saltCell = {
  model: 'Model',
  chooseModel: 'Choose your cell',
  otherModel: 'Not listed: type its output',
  ratedOutput: 'Full output',
  unitLabel: 'Unit',
  unit: {
    gramsPerHour: 'g/h',
    poundsPerDay: 'lb/day',
    hoursPerDay: 'h/day',
  },
  pumpHours: 'Pump time',
  outputPct: 'Setting now',
  dailyLoss: 'Chlorine used a day',
  typicalLoss:
    'Usually 2 to 4 in summer, and under 1 in winter. Limpid learns yours after a few tests.',
  learnedLoss: 'Your tests show that holding the target takes {{loss}} a day.',
  incomplete: 'Fill in each field to see what to set the cell to.',
  advice: {
    title: 'Set the cell to',
    pumpHours: 'with the pump on {{hours}} h a day',
    runLonger: 'The cell cannot keep up in your pump time. Run the pump longer.',
    undersized:
      'Even so it falls short: add {{fc}} of liquid chlorine a day. Check for algae, low stabilizer, low salt and scale on the cell.',
    note: 'Retest in two or three days. A cell holds a level, so raise low chlorine with liquid first.',
  },
  keep: 'Save as it is',
  apply: 'I set it to {{percent}}',
};
