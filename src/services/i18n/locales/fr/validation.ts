import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  numberRequired: 'Saisissez un nombre.',
  nameRequired: 'Saisissez un nom.',
  notANumber: 'Saisissez un nombre, comme {{example}}.',
  ambiguous: 'Deux lectures sont possibles. Saisissez {{grouped}} ou {{decimal}}.',
  between: 'Saisissez une valeur entre {{min}} et {{max}}.',
  aboveAndAtMost: 'Saisissez plus de {{min}} et au plus {{max}}.',
  readAs: 'Lu comme {{value}}',
};
