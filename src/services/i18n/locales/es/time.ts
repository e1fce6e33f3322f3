import type { time as english } from '../en/time';

export const time: typeof english = {
  day: {
    today: 'Hoy',
    yesterday: 'Ayer',
    tomorrow: 'Mañana',
  },
  at_one: 'a la {{time}}',
  at_other: 'a las {{time}}',
  phrase: {
    today: 'hoy {{atTime}}',
    yesterday: 'ayer {{atTime}}',
    tomorrow: 'mañana {{atTime}}',
    date: 'el {{date}} {{atTime}}',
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
