import type { time as english } from '../en/time';

export const time: typeof english = {
  day: {
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    tomorrow: 'Demain',
  },
  at_one: 'à {{time}}',
  at_other: 'à {{time}}',
  phrase: {
    today: 'aujourd’hui {{atTime}}',
    yesterday: 'hier {{atTime}}',
    tomorrow: 'demain {{atTime}}',
    date: 'le {{date}} {{atTime}}',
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
