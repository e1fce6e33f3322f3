import type { forecast as english } from '../en/forecast';

export const forecast: typeof english = {
  unavailable: 'Pas encore de prévision du chlore',
  needsSaltCell: 'Indiquez le réglage de votre électrolyseur pour l’obtenir.',
  tooFewTests_one: 'Mesurez le chlore encore {{count}} jour.',
  tooFewTests_other: 'Mesurez le chlore encore {{count}} jours.',
  summary: 'Environ {{fc}} à présent, baisse de {{loss}} par jour',
  minimum: {
    now: 'Le chlore est sans doute déjà bas',
    today: 'Le chlore risque de manquer aujourd’hui',
    tomorrow: 'Le chlore devrait tenir jusqu’à demain',
    weekday: 'Le chlore devrait tenir jusqu’à {{weekday}}',
    notSoon: 'Le chlore devrait tenir la semaine',
  },
};
