import type { time as english } from '../en/time';

export const time: typeof english = {
  day: {
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    tomorrow: 'Demain',
  },
  phrase: {
    today: 'aujourd’hui à {{time}}',
    yesterday: 'hier à {{time}}',
    tomorrow: 'demain à {{time}}',
    date: 'le {{date}} à {{time}}',
  },
  age: {
    today: 'aujourd’hui',
    yesterday: 'hier',
    days: 'il y a {{count}} jours',
    months: 'il y a {{count}} mois',
    years: 'il y a {{count}} ans',
  },
  minutes_one: '{{count}} minute',
  minutes_other: '{{count}} minutes',
  hours_one: '{{count}} heure',
  hours_other: '{{count}} heures',
  days_one: '{{count}} jour',
  days_other: '{{count}} jours',
};
