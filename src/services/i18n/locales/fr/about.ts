import type { about as english } from '../en/about';

export const about: typeof english = {
  version: 'Limpid, version {{version}}',
  topic: {
    privacy: {
      title: 'Rien n’est collecté',
      body: 'Limpid n’a ni compte, ni serveur, ni publicité, ni suivi. Vos données ne quittent ce téléphone que dans vos exports, vos sauvegardes et celles du téléphone.',
    },
    doses: {
      title: 'Le calcul des doses',
      body: 'Les doses viennent d’un modèle chimique de l’eau qui tient compte de l’alcalinité, du stabilisant, des borates, du sel et de la température. Elles ne sont pas plus précises que votre analyse et votre volume\u00a0: refaites une analyse après l’ajout. L’étiquette du produit prime toujours.',
    },
    targets: {
      title: 'Des cibles indicatives',
      body: 'Les plages conseillées concernent les piscines et spas privés. Un bassin public doit suivre sa réglementation, qui peut différer.',
    },
    fonts: {
      title: 'Polices',
      body: 'Atkinson Hyperlegible Next et Barlow Semi Condensed, sous licence SIL Open Font License.',
    },
  },
};
