import type { time as english } from '../en/time';

export const time: typeof english = {
  day: {
    today: 'Hoy',
    yesterday: 'Ayer',
    tomorrow: 'Mañana',
  },
  phrase: {
    today: 'hoy a las {{time}}',
    yesterday: 'ayer a las {{time}}',
    tomorrow: 'mañana a las {{time}}',
    date: 'el {{date}} a las {{time}}',
  },
  age: {
    today: 'hoy',
    yesterday: 'ayer',
    days: 'hace {{count}} días',
    months: 'hace {{count}} meses',
    years: 'hace {{count}} años',
  },
  minutes_one: '{{count}} minuto',
  minutes_other: '{{count}} minutos',
  hours_one: '{{count}} hora',
  hours_other: '{{count}} horas',
  days_one: '{{count}} día',
  days_other: '{{count}} días',
};
