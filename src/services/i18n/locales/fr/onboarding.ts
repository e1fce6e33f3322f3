import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  tagline: 'Analysez l’eau. Obtenez la dose exacte. Tenez le journal.',
  privacy: 'Ni compte ni suivi. Vos données restent sur ce téléphone.',
  createPool: 'Créer votre premier bassin',
};
