import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  tagline: 'Analiza el agua. Obtén la dosis exacta. Lleva el registro.',
  privacy: 'Sin cuenta ni rastreo. Tus datos se quedan en este teléfono.',
  createPool: 'Crea tu primera piscina',
};
