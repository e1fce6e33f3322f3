import type { usage as english } from '../en/usage';

export const usage: typeof english = {
  totalCost: 'Coût total',
  cost: 'Coût\u00a0: {{cost}}',
  additions_one: '{{total}} ajout',
  additions_other: '{{total}} ajouts',
  unpriced_one: 'Hors {{count}} produit sans prix.',
  unpriced_other: 'Hors {{count}} produits sans prix.',
  setPrice: 'Indiquer un prix',
  noPrice: 'Prix manquant',
  noPrices: 'Pour voir les coûts, touchez un produit et indiquez son format et son prix.',
  priceRule:
    'Chaque ajout garde le prix en vigueur quand il a été noté. Ceux qui n’en avaient pas prennent le prix actuel.',
  loading: 'Le journal est en cours de chargement\u00a0: ces totaux peuvent augmenter.',
  empty: {
    title: 'Aucun ajout sur cette période',
    message: 'Notez vos ajouts pour suivre votre consommation et son coût.',
    logAddition: 'Noter un ajout',
  },
};
