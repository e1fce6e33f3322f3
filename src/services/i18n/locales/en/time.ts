export const time = {
  day: {
    today: 'Today',
    yesterday: 'Yesterday',
    tomorrow: 'Tomorrow',
  },
  at_one: 'at {{time}}',
  at_other: 'at {{time}}',
  phrase: {
    today: 'today {{atTime}}',
    yesterday: 'yesterday {{atTime}}',
    tomorrow: 'tomorrow {{atTime}}',
    date: 'on {{date}} {{atTime}}',
  },
  age: {
    today: 'today',
    yesterday: 'yesterday',
    days: '{{count}} days ago',
    months: '{{count}} months ago',
    years: '{{count}} years ago',
  },
  minutes_one: '{{count}} minute',
  minutes_other: '{{count}} minutes',
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
};
