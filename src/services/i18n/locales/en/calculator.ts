export const calculator = {
  title: 'Calculator',
  modeLabel: 'Kind of calculation',
  mode: {
    dose: 'Dose',
    whatIf: 'What if',
    indices: 'LSI and CSI',
  },
  chooseAdjustment: 'What do you want to change?',
  changeAdjustment: '{{label}}, change calculation',
  direction: {
    up: 'Raise',
    down: 'Lower',
  },
  now: 'Now',
  target: 'Target',
  chlorineLevels: 'Chlorine level',
  level: {
    maintenance: 'Maintenance',
    ideal: 'Ideal',
    slam: 'SLAM',
    mustard: 'Mustard',
  },
  source: {
    tested: 'Tested {{age}}',
    expected: 'Expected, not tested',
    untested: 'Not tested',
    typed: 'Typed, not saved',
  },
  water: 'The water',
  restOfWater: 'The rest of the water',
  beforeAndAfter: 'Before and after',
  assumed: 'Not tested, so assumed: {{list}}.',
  assumption: '{{name}} {{value}}',
  indexMeaning:
    'A low index eats plaster and grout, and a high one leaves scale. CSI also counts salt and borate.',
  firstPart: 'The first of about {{partCount}} rounds, {{whole}} in all.',
  split: {
    cap: 'The whole amount is too much for one go. Work out each round from a new test.',
    ph: 'More at once would take pH past {{limit}}. Work out each round from a new test.',
    partialDose: 'Too much is hard to undo, so add the rest only if a retest calls for it.',
  },
  thenAerate:
    'Then aerate, with returns aimed up or jets on, until pH is back near {{ph}}. Acid lowers alkalinity, and air restores only pH. It can take days.',
  thenAcid: 'Then, {{wait}} later, bring pH back to {{ph}}',
  logAcid:
    'Log the acid too, so that it is not offered again. While pH is high, it is the next step of your plan.',
  acidInAll: 'About {{amount}} over all the rounds.',
  retest: 'Retest after {{retest}}.',
  waitAndRetest:
    'Retest after {{retest}}. Stay out for at least {{wait}}, and until sanitizer and pH are in range.',
  alreadyTreated: 'Already treated',
  mixing: {
    title: 'Wait until {{time}}',
    message: 'Still mixing in: {{name}}. Together they can cloud the water or react.',
    toxicMessage: 'Still mixing in: {{name}}. Together they release toxic gas.',
  },
  caution: {
    staleReading: 'This reading is old. Retest before you add anything.',
    inconclusiveReading:
      'The true value is past the end of the kit’s scale, so this may be too much. Retest first, with a kit that reads further.',
    offScaleReading:
      'The reading was at the end of the kit’s scale, so this may not be enough. Retest afterward.',
    waitForSun:
      'Try the sun first. Stop dosing and leave the cover off, and it falls by itself in a few days.',
    waitForDecay:
      'Try waiting first. Stop dosing and leave the cover open, and it falls by itself.',
    cleanupRunning: 'An algae clean-up is running, and it needs high chlorine.',
    replaceWaterBeforeShock: 'With this much stabilizer, replace some water before you shock.',
  },
  noDose: {
    awaitingRetest: 'Retest before adding more',
    invalidInput: 'Check the values',
    missingTarget: 'Enter a target',
    missingReading: 'Enter a reading',
    atTarget: 'Nothing to add',
    pastTarget: 'Nothing to add',
    invalidPhTest: 'This pH reading is not reliable',
    noProduct: 'No chemical for this',
    unsuitableForSpa: 'Not for a spa',
    unconfirmedLabelRate: 'Check your bottle first',
    unreachable: 'Out of reach',
    fillWaterTooHigh: 'Out of reach',
    blockedByPh: 'Correct pH first',
  },
  reason: {
    invalidInput: 'Correct the marked field.',
    missingTarget: 'The amount appears as you type.',
    missingReading: 'The amount depends on {{name}}.',
    atTarget: 'The water is already at the target.',
    pastTarget: {
      up: 'It is already above the target.',
      down: 'It is already below the target.',
    },
    invalidPhTest:
      'With {{name}} over {{limit}}, the pH test reads too high. Let it fall, then retest both.',
    noProduct: 'All the chemicals that do this are hidden. Show one again under More, Chemicals.',
    unsuitableForSpa: 'Too acidic for a spa.',
    unconfirmedLabelRate: 'Phosphate removers differ widely, so the dose comes from your label.',
    unreachable:
      'This chemical cannot take the water to that target. Try a nearer target or another chemical.',
    fillWaterTooHigh:
      'With fill water at {{value}}, replacing water cannot get this low. Choose a higher target.',
    blockedByPh: {
      up: 'This chemical would take pH below {{limit}}.',
      down: 'This chemical would take pH above {{limit}}.',
    },
  },
  confirmRate: 'Confirm the label rate',
  replacement: {
    label: {
      pool: 'Drain this much, then refill',
      spa: 'Drain and refill the spa',
    },
    spaShare: 'Replacing {{total}} would reach the target, but a spa is best refilled whole.',
    rounds:
      'Do it {{roundCount}} times, mixing and retesting in between. That equals {{total}} in one go, which could damage the pool.',
    safety: {
      pool: 'Turn the pump and heater off. Never drain while the ground is wet.',
      spa: 'Turn the power off until the spa is full again.',
    },
    fillValue: 'Worked out for fill water at {{value}}.',
  },
  whatIf: {
    prompt: 'Enter an amount to see what it would do to the water.',
    overCap: 'That is too much to add in one go.',
    phUnsafe: 'That much would push pH too far. Add less, then retest.',
  },
  remember: 'Use this from now on',
  remembered: 'Saved in Chemicals',
  fillWater: 'Your fill water',
  guide: 'Read about {{name}}',
  safetyGuide: 'Handling chemicals safely',
  logAddition: 'Log this addition',
  logReplacement: 'Log this water change',
};
