export const targets = {
  tracked: 'Tracked',
  untracked: 'Not tracked',
  idealValue: 'Ideal {{value}}',
  source: {
    cya: 'Follows stabilizer {{cya}}',
    user: 'Your own range',
    cleanup: 'During the clean-up',
  },
  resetAll: 'Reset all to preset',
  resetAllDone: 'All targets reset',
  reset: 'Reset to preset',
  resetDone: 'Target reset',
  enabled: 'Track this',
  enabledHint: 'Listed in tests, on the Water tab and in advice',
  bound: {
    min: 'Minimum',
    ideal: 'Ideal',
    max: 'Maximum',
  },
  recommended: 'Recommended: {{value}}',
  maxBelowMin: 'Must not be below the minimum.',
  idealOutsideRange: 'Must be between the minimum and the maximum.',
  notice: {
    followsCya:
      'This range follows your stabilizer, now {{cya}}. If you type your own, it stops following.',
    awaitsCya: 'This range will follow your stabilizer once you test it, unless you type your own.',
    ignoresCya: 'Your own range does not follow stabilizer. Reset it to make it follow again.',
    cleanup: 'The algae clean-up uses its own range. This one applies again when it ends.',
  },
  unlikely: {
    title: 'Check this target',
    message: '{{value}} is very unusual for {{name}}, and doses will aim at it.',
    change: 'Change it',
  },
  fillWater: {
    title: 'Fill water',
    hint: 'What comes out of your tap or well',
    introduction:
      'Test the water that you refill with, so that Limpid knows how much to replace. Leave blank what you do not know.',
    assumed: 'If blank: {{value}}',
    estimated: 'If blank: estimated',
  },
};
