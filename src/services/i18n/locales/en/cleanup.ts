export const cleanup = {
  summary: 'Algae clean-up, day {{day}}',
  step: {
    test: 'Test {{names}}',
    dilutedTest: 'Retest with a diluted sample',
    morningTest: 'Take the morning test',
    replaceWater: 'Replace {{percent}} of the water',
    wait: 'Wait until {{time}}',
    holdLevel: 'Chlorine is at shock level',
    waitOvernight: 'Add nothing until morning',
    finish: 'The algae is gone',
  },
};
