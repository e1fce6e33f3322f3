import type { chemicals as english } from '../en/chemicals';

export const chemicals: typeof english = {
  yourOwn: 'Vos produits',
  hiddenSection: 'Masqués',
  add: 'Ajouter un produit',
  strengthHint: 'Telle qu’elle figure sur l’étiquette.',
  availableChlorineHint: 'Le chlore actif indiqué sur l’étiquette.',
  scaleLabel: 'L’étiquette donne la teneur en',
  scale: {
    tradePct: 'Pourcentage commercial',
    weightPct: 'Pourcentage en poids',
    activeChlorinePct: 'Pourcentage de chlore actif',
    gPerL: 'Grammes par litre',
  },
  scaleDescription: {
    tradePct: 'Chlore pour piscine américain, par exemple 10\u00a0% ou 12,5\u00a0%',
    weightPct: 'Eau de Javel américaine, par exemple 6\u00a0% ou 7,5\u00a0%',
    activeChlorinePct: 'Étiquettes françaises, par exemple 9,6\u00a0% c.a.',
    gPerL: 'Étiquettes espagnoles, par exemple 150\u00a0g/L',
  },
  phosphateRate:
    'Certaines marques sont 15 fois plus fortes que d’autres. Reportez ici les trois valeurs de votre étiquette.',
  confirmAndSave: 'Confirmer et enregistrer',
  rate: {
    amount: 'Cette quantité',
    change: {
      up: 'Monte {{name}} de',
      down: 'Baisse {{name}} de',
    },
    volume: 'Dans ce volume',
  },
  preferred: 'Préféré',
  preferredHint: 'Les plans et le calculateur le choisissent en premier.',
  hide: 'Masquer',
  hideHint: 'Il n’est plus proposé ici. Ses ajouts sont conservés.',
  containerLabel: 'Compter aussi les doses en',
  noContainer: 'Rien',
  containerSize: {
    jug: 'Un bidon',
    bag: 'Un sac',
    tablet: 'Un galet',
    scoop: 'Une dosette',
  },
  packSize: 'Format acheté',
  packPrice: 'Prix de ce format',
  packHint: 'Facultatif. Donne les coûts de «\u00a0Produits utilisés\u00a0».',
  editDefinition: 'Renommer, modifier ou supprimer',
  newTitle: 'Nouveau produit',
  editTitle: 'Modifier le produit',
  name: 'Nom',
  sharedHint: 'Il sert à tous vos bassins.',
  kindLabel: 'Décrivez-le par son',
  kind: {
    builtInCopy: 'Ingrédient',
    labelRate: 'Dosage',
  },
  kindHint: {
    builtInCopy:
      'Identique à un produit intégré, avec votre teneur. Les doses et les effets sont plus justes.',
    labelRate: 'Recopiez le dosage indiqué sur son étiquette.',
  },
  ingredient: 'Identique à',
  purpose: 'Il sert à',
  rateStrengthHint:
    'Laissez-la si l’étiquette n’en donne pas. Le dosage ci-dessus en tient déjà compte.',
  delete: 'Supprimer ce produit',
  deleted: 'Produit supprimé. Ses ajouts sont conservés.',
};
