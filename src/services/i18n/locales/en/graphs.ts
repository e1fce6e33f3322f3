export const graphs = {
  gauge: {
    zone: { low: 'Corrosive', ok: 'Balanced', high: 'Scaling' },
    noValue: 'No value',
  },
  curve: {
    summary: 'Chart: the more stabilizer in the water, the more free chlorine it needs.',
    fcAxis: 'Free chlorine, ppm',
    cyaAxis: 'Stabilizer, ppm',
    line: { minimum: 'Minimum', target: 'Target', slam: 'SLAM', mustard: 'Mustard' },
    you: 'You',
    levels:
      'Your chlorine is {{fc}}. Recommended with {{cya}} of stabilizer: minimum {{minimum}}, ideal {{ideal}}, SLAM {{slam}}, mustard algae {{mustard}}.',
    noReading: 'Test free chlorine and stabilizer to see where your water stands.',
  },
};
