import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  numberRequired: 'Escribe un número.',
  nameRequired: 'Escribe un nombre.',
  notANumber: 'Escribe un número, como {{example}}.',
  ambiguous: 'Se puede leer de dos formas. Escribe {{grouped}} o {{decimal}}.',
  between: 'Escribe un valor entre {{min}} y {{max}}.',
  aboveAndAtMost: 'Escribe más de {{min}} y como máximo {{max}}.',
  readAs: 'Leído como {{value}}',
};
