export const time = {
  day: {
    today: 'Today',
    yesterday: 'Yesterday',
    tomorrow: 'Tomorrow',
  },
  phrase: {
    today: 'today at {{time}}',
    yesterday: 'yesterday at {{time}}',
    tomorrow: 'tomorrow at {{time}}',
    date: 'on {{date}} at {{time}}',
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
