import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  language: 'Langue',
  units: 'Unités',
  unitSystem: {
    us: 'US (gal, °F)',
    metric: 'Métrique (L, °C)',
  },
  dateFormat: 'Format de date',
  themeLabel: 'Thème',
  theme: {
    system: 'Système',
    light: 'Clair',
    dark: 'Sombre',
  },
  highContrast: 'Contraste élevé',
  highContrastHint: 'Plus lisible en plein soleil',
  eachUnit: 'Choisir chaque unité',
  eachUnitHint: 'Gallons impériaux, m³, °f, °dH, sel en g/L',
  displayOnly: 'Les unités ne changent que l’affichage. Vos données restent intactes.',
  quantity: {
    volume: 'Volume d’eau',
    length: 'Longueurs',
    dose: 'Doses',
    temperature: 'Température',
    alkalinity: 'Alcalinité (TAC)',
    hardness: 'Dureté calcique (TH)',
    salt: 'Sel',
    phosphate: 'Phosphates',
  },
  usGallon: 'gal US',
  doseSystem: {
    us: 'US',
    metric: 'Métrique',
    imperial: 'Impérial',
  },
  overridesHint: 'Certaines unités sont réglées à part. Un choix ici les réinitialise.',
};
