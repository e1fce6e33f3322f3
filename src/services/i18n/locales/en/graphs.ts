export const graphs = {
  chooseParameter: 'Choose a reading',
  periodLabel: 'Period',
  period: {
    week: '7\u00a0d',
    month: '30\u00a0d',
    quarter: '90\u00a0d',
    year: '1\u00a0y',
    all: 'All',
  },
  statistic: { lowest: 'Lowest', mean: 'Mean', highest: 'Highest', inRange: 'In range' },
  summary:
    'Graph: {{name}}, {{testCount}} tests. Lowest {{lowest}}, mean {{mean}}, highest {{highest}}, {{inRange}} in range.',
  legend: { target: 'Target', related: 'Added for {{name}}', other: 'Other addition' },
  target: 'Target {{range}}',
  previousTest: 'Previous test',
  nextTest: 'Next test',
  editTest: 'Edit this test',
  empty: {
    noReadings: 'No readings in this period',
    oneReading: 'One reading in this period',
    message: 'A graph needs two readings. Test the water to see the trend.',
    indexMessage:
      'A graph needs two values. Test pH, alkalinity, calcium and temperature to get this index.',
    testNow: 'Test now',
    showAll: 'Show all time',
  },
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
    levels: {
      withShock:
        'Your chlorine is {{fc}}. Recommended with {{cya}} of stabilizer: minimum {{minimum}}, ideal {{ideal}}, SLAM {{slam}}, mustard algae {{mustard}}.',
      withoutShock:
        'Your chlorine is {{fc}}. Recommended with {{cya}} of stabilizer: minimum {{minimum}}, ideal {{ideal}}. Replace some water before any shock.',
    },
    noReading: 'Test free chlorine and stabilizer to see where your water stands.',
  },
};
