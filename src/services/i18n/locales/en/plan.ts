export const plan = {
  title: 'Treatment plan',
  stepTitle: 'Step {{stepNumber}} · {{purpose}}',
  purpose: {
    replacement: 'Replace water',
    aeration: 'Aerate',
    decay: 'Let {{name}} fall',
  },
  log: {
    dose: 'I added this',
    replacement: 'I replaced the water',
    aeration: 'I started aerating',
  },
  loggedToast: 'Logged: {{name}}',
  skip: 'Skip',
  skippedToast: 'Skipped: {{name}}',
  skipped: 'Skipped',
  restore: 'Put back',
  changeAmount: 'Change amount',
  amount: {
    apply: 'Use this amount',
    reset: 'Use the calculated amount',
    limit: 'At most {{amount}} in one go.',
  },
  amountSource: {
    cap: 'This is the most to add in one go.',
    ph: 'More at once would move pH too far.',
    partialDose: 'Too much is hard to undo, so this stops short of the target.',
    user: 'This is your own amount.',
  },
  productReason: {
    preferred: 'Your preferred chemical.',
    addsStabilizer: 'Dichlor, because it also adds the stabilizer that the spa lacks.',
  },
  sideEffect: {
    cya: '{{product}} would leave stabilizer too high.',
    ch: '{{product}} would leave calcium too high.',
    borate: '{{product}} would leave borate too high.',
    ph: '{{product}} would leave pH too low.',
  },
  motive: {
    csi: 'This reading is in range. The step is for the calcite index, to prevent scale or etching.',
    cya: 'Stabilizer is acidic, so pH has to rise first.',
    minerals: 'Calcium, salt and boric acid lower pH a little, so it has to rise first.',
  },
  precedesDrain: 'This protects the water until you drain it. Skip it if you drain right away.',
  wait: {
    planned: 'Wait {{duration}}',
    pump: 'Keep the pump running',
    timeLeft: 'Wait before the next step',
    reason: 'Keep the pump running, so that what you added mixes in first.',
  },
  aeration: {
    goal: 'Until pH reaches {{ph}}',
    method: {
      pool: 'Point the returns up, or run a fountain or waterfall. It can take a day or more.',
      spa: 'Run the jets with the air on and the cover open. It can take an hour or more.',
    },
    reason: 'Air raises only pH. Soda ash would leave alkalinity too high.',
  },
  decay: {
    sun: 'Wait for the sun',
    noSun: 'Wait for it to fall',
    method:
      'Add no more, turn off any feeder or salt cell, and leave the cover off. Retest tomorrow.',
    skip: 'Use neutralizer instead',
  },
  tasks: 'Log tasks',
  testNow: 'Test now',
  testAlkalinity: 'Test alkalinity',
  noSteps: {
    title: {
      inRange: 'Nothing to add',
      done: 'That’s all for now',
      testDue: 'Time to test',
      blocked: 'Nothing to add for now',
    },
    message: {
      inRange: 'The water is in range.',
      done: 'Keep the pump running, and retest before you add more.',
      testDue: 'The next steps come from a new test.',
      blocked: 'Some readings are still out of range. See why below.',
    },
  },
  done: {
    title: 'Done',
    retestLater: '{{doneAt}}\nRetest {{retestAt}} or later.',
    retestNow: '{{doneAt}}\nReady to retest.',
    pending: 'Nothing more is added for {{names}} until you retest.',
  },
  later: {
    title: 'After you retest',
    rounds_one: '{{purpose}}',
    rounds_other: '{{purpose}}, in about {{count}} rounds',
    ifStillHigh: '{{purpose}}, only if the test reads high',
    footnote: 'Estimated totals, not to add now. Each test gives the next exact amount.',
  },
  finalWater: {
    title: 'The water at the end',
    change: 'from {{before}} to about {{after}}',
  },
  note: {
    cleanup:
      'An algae clean-up is running. It guides each round, and the rest of the balancing waits until it ends.',
    missingAlkalinity:
      'pH is left alone, because its dose depends on alkalinity, which was never tested.',
    separateDays:
      'Calcium goes in a day apart from any pH or alkalinity increaser, because together they cloud the water.',
    stale: 'Too old to dose from: {{names}}. Retest to complete the plan.',
    fillWaterTooHigh: 'This plan cannot fix {{name}}: your fill water has too much of it as well.',
    noProduct: 'This plan cannot fix {{name}}: every suitable chemical is hidden.',
    unresolved: 'This plan cannot bring {{name}} into range yet. Retest for the next steps.',
    saturation: {
      low: 'The water will still tend to etch plaster and grout. Your ranges leave little room to correct that at this temperature.',
      high: 'The water will still tend to form scale. Keep pH near the bottom of its range.',
    },
  },
};
